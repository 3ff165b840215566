import { createInstance } from 'i18next';
import { notices, problems } from './catalog';
import { formatRupees } from './core/money';
import type { Params, Problem } from './core/refusal';
import type { Notification } from './notifications';

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  // Words go into text nodes and plain mail. Whatever builds markup escapes them itself.
  interpolation: { escapeValue: false },
});

type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

/** Adds an i18next namespace, and gives its `t` with the keys typed. */
export function defineWords<Key extends string>(
  namespace: string,
  english: Record<Key, string>,
): (key: Singular<Key>, params?: Params) => string {
  i18n.addResourceBundle('en', namespace, english);
  return (key, params) =>
    i18n.t(key as string, {
      ns: namespace,
      replace: params,
      count: params?.count as number | undefined,
    });
}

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

export function describeProblem({ code, params }: Problem): string {
  return problemWords(code, params);
}

export function displayName(name: string | null): string {
  return name ?? peopleWords('deleted');
}

export function describeNotice(
  notice: Pick<Notification, 'kind' | 'actorName' | 'orderNumber' | 'amountMinor'>,
): string {
  return noticeWords(notice.kind, {
    name: displayName(notice.actorName),
    order: notice.orderNumber ?? '',
    amount: formatRupees(notice.amountMinor ?? 0),
  });
}
