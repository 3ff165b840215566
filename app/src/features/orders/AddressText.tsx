import { formatShortPlaceName, type Address } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { t } from './words';

export function AddressText({ address }: { address: Address }): ReactNode {
  const { recipientName, building, street, landmark, locality } = address;
  return (
    <Stack gap="none">
      <Text variant="strong">{recipientName}</Text>
      <Text>{[building, street, formatShortPlaceName(locality.name)].join(', ')}</Text>
      {landmark ? <Text color="muted">{t('address.landmark', { landmark })}</Text> : null}
    </Stack>
  );
}
