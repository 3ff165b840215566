import { formatShortPlaceName, type Address } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { t } from './words';

export function formatAddressLine({
  building,
  street,
  locality,
}: Pick<Address, 'building' | 'street' | 'locality'>): string {
  return [building, street, formatShortPlaceName(locality.name)].join(', ');
}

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
