import type { PersonalDataPolicy, TablePolicies } from './policy';

/** Erasing the `bakers` row deletes these rows by cascade. */
function createPolicy(
  table: 'scheduleSettings' | 'dayOverrides' | 'outsideOrders',
): PersonalDataPolicy {
  return {
    buildExport: (db, userId) => db.selectFrom(table).selectAll().where('bakerId', '=', userId),
    buildErasure: () => [],
  };
}

export const schedulePolicies = {
  scheduleSettings: createPolicy('scheduleSettings'),
  dayOverrides: createPolicy('dayOverrides'),
  outsideOrders: createPolicy('outsideOrders'),
} satisfies TablePolicies;
