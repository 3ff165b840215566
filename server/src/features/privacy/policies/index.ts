import type { DB } from '../../../platform/database/tables';
import { accountPolicies } from './accounts';
import { bakerPolicies } from './bakers';
import { chatPolicies } from './chat';
import { designPolicies } from './designs';
import { mediaPolicies } from './media';
import { moneyPolicies } from './money';
import { orderPolicies } from './orders';
import type { TablePolicy } from './policy';
import { quotePolicies } from './quotes';
import { schedulePolicies } from './schedule';
import { staffPolicies } from './staff';
import { supportPolicies } from './support';

/** Every table must have a policy. Erasure applies them in this order. */
export const tablePolicies: Record<keyof DB, TablePolicy> = {
  ...mediaPolicies,
  ...quotePolicies,
  ...chatPolicies,
  ...designPolicies,
  ...bakerPolicies,
  ...schedulePolicies,
  ...staffPolicies,
  ...orderPolicies,
  ...moneyPolicies,
  ...supportPolicies,
  ...accountPolicies,
};
