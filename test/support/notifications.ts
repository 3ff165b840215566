import type { NoticeKind } from '@cake-market/contract';
import type { Person } from './people';

/** Newest first. */
export async function listNotificationsOfKind(person: Person, kind: NoticeKind) {
  const { items } = await person.listNotifications({ limit: 100 });
  return items.filter((item) => item.kind === kind);
}
