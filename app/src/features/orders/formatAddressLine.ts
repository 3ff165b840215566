import { formatShortPlaceName, type Address } from '@cake-market/contract';

export function formatAddressLine({
  building,
  street,
  locality,
}: Pick<Address, 'building' | 'street' | 'locality'>): string {
  return [building, street, formatShortPlaceName(locality.name)].join(', ');
}
