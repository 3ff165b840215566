import type { NoticeKind } from '@cake-market/contract';
import type { Tx } from '../../platform/services';

export interface Notice {
  kind: NoticeKind;
  actorId?: string | null;
  orderId?: string;
  conversationId?: string;
  amountMinor?: number;
}

export async function notifyUser(tx: Tx, userId: string, notice: Notice): Promise<void> {
  await tx.db
    .insertInto('notifications')
    .values({ ...notice, userId, createdAt: tx.clock.now() })
    .execute();
  tx.hint([userId], ['notifications']);
}
