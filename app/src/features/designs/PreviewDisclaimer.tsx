import type { ReactNode } from 'react';
import { Text } from '../../ui/Text';
import { t } from './words';

export function PreviewDisclaimer(): ReactNode {
  return (
    <Text variant="caption" color="muted">
      {t('preview.disclaimer')}
    </Text>
  );
}
