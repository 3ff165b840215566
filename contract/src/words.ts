import { notices, problems } from './catalog';
import { defineWords, type Language } from './core/i18n';
import { formatRupees } from './core/money';
import type { Problem } from './core/refusal';
import type { Notification } from './notifications';

function englishOf<Key extends string>(
  table: Record<Key, readonly [unknown, string]>,
): Record<Key, string> {
  const entries = Object.entries<readonly [unknown, string]>(table);
  return Object.fromEntries(entries.map(([key, [, english]]) => [key, english])) as Record<
    Key,
    string
  >;
}

const problemWords = defineWords('problems', englishOf(problems));
const noticeWords = defineWords('notices', englishOf(notices));
const peopleWords = defineWords('people', { deleted: 'Deleted user' });

export function describeProblem({ code, params }: Problem, language?: Language): string {
  // A newer server can send a code that this build does not know.
  return problemWords(code in problems ? code : 'server_fault', params, language);
}

export function displayName(name: string | null, language?: Language): string {
  return name ?? peopleWords('deleted', {}, language);
}

export function describeNotice(
  notice: Pick<Notification, 'kind' | 'actorName' | 'orderNumber' | 'amountMinor'>,
  language?: Language,
): string {
  const params = {
    name: displayName(notice.actorName, language),
    order: notice.orderNumber ?? '',
    amount: formatRupees(notice.amountMinor ?? 0),
  };
  return noticeWords(notice.kind, params, language);
}
