import type { Address } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { formatAddressLine } from './formatAddressLine';
import { t } from './words';

export function AddressText({ address }: { address: Address }): ReactNode {
  const { recipientName, landmark } = address;
  return (
    <Stack gap="none">
      <Text variant="strong">{recipientName}</Text>
      <Text>{formatAddressLine(address)}</Text>
      {landmark ? <Text color="muted">{t('address.landmark', { landmark })}</Text> : null}
    </Stack>
  );
}
