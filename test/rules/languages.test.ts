import {
  atBusinessHour,
  describeProblem,
  formatCakeSize,
  formatCakeTitle,
  formatMoment,
  formatWindow,
  getDayProblem,
  loadLanguage,
  setActiveLanguage,
} from '@cake-market/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { hindiCatalog, listEnglishNamespaces } from '../support/catalogs';

const namespaces = listEnglishNamespaces();

/** A singular form may spell out its number, so its `count` is ignored. */
function listPlaceholders(words: Record<string, string>) {
  const placeholders = Object.entries(words).flatMap(([key, text]) =>
    (text.match(/\{+[^{}]*\}+/g) ?? []).map((placeholder) => `${key} ${placeholder}`),
  );
  return placeholders.filter((entry) => !entry.endsWith('_one {{count}}')).sort();
}

test('each namespace is defined once and has a Hindi file', () => {
  const expected = namespaces.map(([namespace]) => namespace).sort();
  expect(Object.keys(hindiCatalog).sort()).toEqual(expected);
});

test('the English text uses British spelling', () => {
  const americanSpelling = /\b(flavor|color|favorite|center|gray|canceled|customiz|personaliz)/i;
  const texts = namespaces
    .flatMap(([, words]) => Object.values(words))
    .map((text) => text.replace(/\{\{.*?\}\}/g, ''));
  expect(texts.filter((text) => americanSpelling.test(text))).toEqual([]);
});

describe.each(namespaces)('contract/src/locales/hi/%s.ts', (namespace, english) => {
  const hindi = hindiCatalog[namespace] ?? {};

  test('has the English keys', () => {
    expect(Object.keys(hindi).sort()).toEqual(Object.keys(english).sort());
  });

  test('has the English placeholders', () => {
    expect(listPlaceholders(hindi)).toEqual(listPlaceholders(english));
  });
});

test('an unknown problem code is described as a server fault', () => {
  expect(describeProblem({ code: 'added_later' })).toBe(describeProblem({ code: 'server_fault' }));
});

test('a date parameter is formatted in the language of its message', async () => {
  await loadLanguage('hi');
  const problem = getDayProblem('closed', atBusinessHour('2027-01-09', 0))!;
  expect(describeProblem(problem, 'hi')).toMatch(/^शनि 9 जन॰ को बेकरी बंद है/);
});

describe('with Hindi active', () => {
  beforeAll(async () => {
    await loadLanguage('hi');
    setActiveLanguage('hi');
  });
  afterAll(() => setActiveLanguage('en'));

  test.each([
    [0, 'शनि 9 जन॰, तड़के 12–2 बजे'],
    [8, 'शनि 9 जन॰, सुबह 8–10 बजे'],
    [11, 'शनि 9 जन॰, सुबह 11 से दोपहर 1 बजे'],
    [16, 'शनि 9 जन॰, शाम 4–6 बजे'],
    [23, 'शनि 9 जन॰, रात 11–1 बजे'],
  ])('the window at hour %i is "%s"', (hour, expected) => {
    expect(formatWindow(atBusinessHour('2027-01-09', hour))).toBe(expected);
  });

  test('a time starts with its period of the day', () => {
    expect(formatMoment('2027-01-09T10:35:00Z')).toBe('शनि 9 जन॰, शाम 4:05 बजे');
  });

  test('a title translates a preset flavor', () => {
    expect(formatCakeTitle({ flavor: 'Red velvet', shape: 'square' })).toBe('चौकोर रेड वेलवेट केक');
  });

  test('a title keeps a custom flavor as typed', () => {
    expect(formatCakeTitle({ flavor: 'Gulkand', shape: 'round' })).toBe('Gulkand केक');
  });

  test.each([
    [1, '8 इंच'],
    [2, '8 इंच, 2 टियर'],
  ])('a count of %i selects the plural form "%s"', (tiers, expected) => {
    expect(formatCakeSize({ size: '8', tiers })).toBe(expected);
  });
});
