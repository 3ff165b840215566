import type { Design } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Columns from 'lucide-react-native/icons/columns-3';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Button } from '../../../ui/Button';
import { t } from './words';

interface CompareQuotesButtonProps extends Pick<ViewProps, 'style'> {
  design: Design | undefined;
}

/** Renders only for a design that was sent to several bakers. */
export function CompareQuotesButton({ design, style }: CompareQuotesButtonProps): ReactNode {
  const navigation = useNavigation();
  if (!design || design.requestCount < 2) return null;
  return (
    <View style={style}>
      <Button
        small
        kind="secondary"
        icon={Columns}
        label={t('title')}
        onPress={() => navigation.navigate('CompareQuotes', { designId: design.id }, { pop: true })}
      />
    </View>
  );
}
