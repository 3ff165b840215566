import { type } from 'arktype';
import { createInstance } from 'i18next';
import type { Params } from './refusal';

/** The first is the source language and the fallback. */
export const languages = ['en', 'hi'] as const;
export const Language = type.enumerated(...languages);
export type Language = typeof Language.infer;

/** Translations by namespace and key. */
type Catalog = Record<string, Record<string, string>>;

/** Metro makes each import a separate chunk on the web, and inlines it in the phone bundles. */
const catalogImporters: Record<Exclude<Language, 'en'>, () => Promise<Catalog>> = {
  hi: () => import('../locales/hi/catalog'),
};

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  // Output goes into text nodes and plain-text mail. Code that builds markup escapes it.
  interpolation: { escapeValue: false },
});

let activeLanguage: Language = 'en';

/** The default of every `language` parameter. Always English on the server. */
export const getActiveLanguage = (): Language => activeLanguage;

/** For the app only. The server handles users concurrently, so it passes `language` per call. */
export function setActiveLanguage(language: Language): void {
  activeLanguage = language;
}

/** Until this resolves, text in `language` falls back to English. */
export async function loadLanguage(language: Language): Promise<void> {
  if (language === 'en') return;
  const catalog = await catalogImporters[language]();
  for (const [namespace, translations] of Object.entries(catalog)) {
    i18n.addResourceBundle(language, namespace, translations);
  }
}

type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

/** Adds an i18next namespace, and returns its `t` with the keys typed. */
export function defineWords<Key extends string>(
  namespace: string,
  english: Record<Key, string>,
): (key: Singular<Key>, params?: Params, language?: Language) => string {
  i18n.addResourceBundle('en', namespace, english);
  return (key, params, language = activeLanguage) => {
    // Most text has no parameters, and `i18n.t` is slow enough to show in a screen's render time.
    const plainText: string | undefined = params
      ? undefined
      : i18n.getResource(language, namespace, key);
    const count = params?.count as number | undefined;
    return (
      plainText ?? i18n.t(key as string, { lng: language, ns: namespace, replace: params, count })
    );
  };
}

/** Registers the formatter for placeholders written as `{{parameter, name}}`. */
export function defineParameterFormat(
  name: string,
  formatValue: (value: string, language: Language) => string,
): void {
  i18n.services.formatter?.add(name, (value, language) => formatValue(value, language as Language));
}
