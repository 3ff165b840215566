import { createClient } from '@cake-market/contract';
import { expect, test } from 'vitest';

/** Each call resolves to the path that it requested. */
const client = createClient(async ({ path }) => ({ ok: true, json: path }));

test('a query repeats the name of an array and omits undefined values', async () => {
  const search = { lat: 0, lon: 72.8, dietary: ['eggless', 'sugar_free'], sort: undefined };

  expect(await client.searchBakers(search)).toBe(
    '/api/v1/bakers?lat=0&lon=72.8&dietary=eggless&dietary=sugar_free',
  );
});

test('a query escapes reserved characters', async () => {
  expect(await client.searchPlaces({ q: 'A&B + C#' })).toBe('/api/v1/places?q=A%26B+%2B+C%23');
});

test('a query replaces a lone surrogate, as truncating an emoji leaves', async () => {
  const truncatedText = 'cake🎂'.slice(0, -1);

  expect(await client.searchPlaces({ q: truncatedText })).toBe('/api/v1/places?q=cake%EF%BF%BD');
});
