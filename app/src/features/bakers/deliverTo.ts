import type { Place } from '@cake-market/contract';
import { accountAtom } from '../../platform/accountStorage';

/** The customer's current "Deliver to" locality. Null until it is located or entered. */
export const deliverToAtom = accountAtom<Place | null>('deliverTo', null);
