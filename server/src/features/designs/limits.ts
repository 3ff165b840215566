import { MAX_DESIGNS_PER_CUSTOMER, Refusal } from '@cake-market/contract';
import type { Tx } from '../../platform/services';

/** The retry of an older save is treated as a conflict, which stores it as a copy. */
export const MAX_REVISIONS_PER_DESIGN = 100;

/** The caller holds the customer's lock. Hidden designs are not counted: she can't delete them. */
export async function assertBelowDesignLimit({ db }: Tx, customerId: string): Promise<void> {
  const { designCount } = await db
    .selectFrom('designs')
    .select((eb) => eb.fn.countAll<number>().as('designCount'))
    .where((eb) => eb.and({ customerId, hidden: false }))
    .executeTakeFirstOrThrow();
  if (designCount >= MAX_DESIGNS_PER_CUSTOMER) {
    throw new Refusal('design_limit_reached', { max: MAX_DESIGNS_PER_CUSTOMER });
  }
}

export async function deleteOldRevisions({ db }: Tx, designId: string): Promise<void> {
  const newestExcessNumber = db
    .selectFrom('designRevisions')
    .select('sequenceNumber')
    .where('designId', '=', designId)
    .orderBy('sequenceNumber', 'desc')
    .offset(MAX_REVISIONS_PER_DESIGN)
    .limit(1);
  await db
    .deleteFrom('designRevisions')
    .where('designId', '=', designId)
    .where('sequenceNumber', '<=', newestExcessNumber)
    .execute();
}
