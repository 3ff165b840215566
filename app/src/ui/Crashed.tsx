import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useColors } from './theme';
import { t } from './words';

export function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { background } = useColors();
  return (
    <View style={{ flex: 1, backgroundColor: background }}>
      <EmptyState icon={CircleAlert} title={t('crashed.title')} body={t('crashed.body')}>
        <Button label={t('tryAgain')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}
