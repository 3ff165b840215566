import type { TablePolicies } from './policy';

export const chatPolicies = {
  // A trigger blanks `customerSearchName` together with `users.name`.
  conversations: { buildErasure: () => [] },
  messages: {
    buildExport: (db, userId) =>
      db
        .selectFrom('messages')
        .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
        .selectAll('messages')
        .where((eb) => eb.or({ customerId: userId, bakerId: userId }))
        .orderBy('conversationId')
        .orderBy('number'),
    buildErasure: (db, userId) => [db.deleteFrom('messages').where('senderId', '=', userId)],
  },
  savedReplies: {
    buildExport: (db, userId) =>
      db.selectFrom('savedReplies').selectAll().where('bakerId', '=', userId),
    buildErasure: (db, userId) => [db.deleteFrom('savedReplies').where('bakerId', '=', userId)],
  },
} satisfies TablePolicies;
