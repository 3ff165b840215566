import type { TablePolicies } from './policy';

export const accountPolicies = {
  users: {
    buildExport: (db, userId) =>
      db
        .selectFrom('users')
        .select([
          'id',
          'role',
          'email',
          'name',
          'phone',
          'language',
          'createdAt',
          'deletionRequestedAt',
        ])
        .where('id', '=', userId),
    // `eraseAccount` blanks this row in the statement that sets `erased_at`.
    buildErasure: () => [],
  },
  sessions: {
    buildExport: (db, userId) =>
      db.selectFrom('sessions').select('lastUsedAt').where('userId', '=', userId),
    buildErasure: (db, userId) => [db.deleteFrom('sessions').where('userId', '=', userId)],
  },
  emailCodes: {
    buildErasure: (db, userId) => [db.deleteFrom('emailCodes').where('userId', '=', userId)],
  },
  // The keys are HMACs, and a sweep deletes expired rows.
  rateLimits: 'no_personal_data',
  notifications: {
    buildExport: (db, userId) =>
      db
        .selectFrom('notifications')
        .select(['kind', 'orderId', 'conversationId', 'amountMinor', 'createdAt', 'readAt'])
        .where('userId', '=', userId),
    buildErasure: (db, userId) => [db.deleteFrom('notifications').where('userId', '=', userId)],
  },
  notificationSettings: {
    buildExport: (db, userId) =>
      db.selectFrom('notificationSettings').selectAll().where('userId', '=', userId),
    buildErasure: (db, userId) => [
      db.deleteFrom('notificationSettings').where('userId', '=', userId),
    ],
  },
  pushTokens: { buildErasure: () => [] },
  pushTickets: { buildErasure: () => [] },
} satisfies TablePolicies;
