import { randomUUID } from 'node:crypto';
import type { OutsideOrder, NewOutsideOrder } from '@cake-market/contract';
import type { Person } from './people';

/** Creates an outside order, or replaces the one with `fields.id`. */
export function saveSampleOutsideOrder(
  baker: Person,
  fields: Partial<NewOutsideOrder> & { deliveryAt: string; id?: string },
): Promise<OutsideOrder> {
  return baker.saveOutsideOrder({
    id: randomUUID(),
    customerName: 'Sample Instagram Customer',
    size: null,
    flavor: '',
    message: '',
    dietary: [],
    allergens: [],
    notes: '',
    ...fields,
  });
}
