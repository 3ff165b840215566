import { displayName, type Order } from '@cake-market/contract';
import { useUser } from '../../../platform/currentUser';

export function useOtherPartyName({ customer, baker }: Order): string {
  return displayName(useUser().role === 'baker' ? customer.name : baker.name);
}
