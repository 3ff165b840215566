// Lets one set of steps drive the app in either language. Steps name controls by their English text.
import type { Language } from '@cake-market/contract';
import type { Page } from '@playwright/test';
import { hindiCatalog, listEnglishNamespaces } from '../../support/catalogs';

const pageLanguages = new WeakMap<Page, Language>();
let englishNamespaces: ReturnType<typeof listEnglishNamespaces> | undefined;

/** Declares the language that `page` must display. The default is English. */
export const setExpectedLanguage = (page: Page, language: Language) =>
  pageLanguages.set(page, language);

export const getExpectedLanguage = (page: Page) => pageLanguages.get(page) ?? 'en';

/** One English text can have a different translation under each of its keys. */
function listHindiTemplates(englishTemplate: string): string[] {
  englishNamespaces ??= listEnglishNamespaces();
  const templates = englishNamespaces.flatMap(([namespace, words]) =>
    Object.keys(words)
      .filter((key) => words[key] === englishTemplate)
      .map((key) => hindiCatalog[namespace][key]),
  );
  if (!templates.length) throw new Error(`No key has the English text "${englishTemplate}".`);
  return templates;
}

function createPattern(page: Page, englishTemplate: string, params: Record<string, string>) {
  const isHindi = getExpectedLanguage(page) === 'hi';
  return (isHindi ? listHindiTemplates(englishTemplate) : [englishTemplate])
    .map((template) => template.replace(/\{\{(\w+)\}\}/g, (_, name) => params[name]))
    .map((text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'))
    .join('|');
}

/** Matches exactly the text of `englishTemplate` in the language of `page`. */
export const matchLabel = (page: Page, englishTemplate: string, params = {}) =>
  new RegExp(`^(?:${createPattern(page, englishTemplate, params)})$`);

/** Like `matchLabel`, but any text may follow. */
export const matchLabelPrefix = (page: Page, englishTemplate: string, params = {}) =>
  new RegExp(`^(?:${createPattern(page, englishTemplate, params)})`);

/** Like `matchLabel`, but any text may precede. */
export const matchLabelSuffix = (page: Page, englishTemplate: string) =>
  new RegExp(`(?:${createPattern(page, englishTemplate, {})})$`);

export const getButton = (page: Page, englishTemplate: string, params = {}) =>
  page.getByRole('button', { name: matchLabel(page, englishTemplate, params) });

export const getTab = (page: Page, englishTemplate: string) =>
  page.getByRole('tab', { name: matchLabelPrefix(page, englishTemplate) });

export const getField = (page: Page, englishTemplate: string, params = {}) =>
  page.getByLabel(matchLabel(page, englishTemplate, params)).filter({ visible: true });
