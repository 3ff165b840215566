import { getDistanceKm } from '@cake-market/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { expectFieldRefusal, marketForFile } from '../support/api';
import { bandra, newCustomer } from '../support/people';
import { holdoutSpellings, tuningSpellings } from './placesHindiReference';
import { holdoutLocalities, tuningLocalities } from './placesReference';

const market = await marketForFile();
const customer = await newCustomer(market);

const KOTHRUD = 'Kothrud, Pune, Maharashtra, India';
const KORAMANGALA = 'Koramangala, Bengaluru, Karnataka, India';
const NOIDA_SECTOR_62 = 'Sector 62, Noida, Uttar Pradesh, India';

async function searchNames(query) {
  const { items } = await customer.searchPlaces({ q: query });
  return items.map(({ name }) => name);
}

/** Returns the error of each first match in km, omitting the localities that have no match. */
async function measureErrors(localities) {
  const errorsKm = [];
  for (const { query, point } of localities) {
    const { items } = await customer.searchPlaces({ q: query });
    if (items[0]) errorsKm.push(getDistanceKm(items[0], point));
  }
  return errorsKm;
}

test.each([
  ['bandra w', bandra.name],
  ['  bAnDrA   (W) ,mumbai. ', bandra.name],
  ['Bandra West, Bombay', bandra.name],
  [bandra.name, bandra.name],
  ['400 050', bandra.name],
  ['४०००५०', bandra.name],
  ['Flat 4, Sample Apartments, Hill Road, Bandra (W), Mumbai - 400050', bandra.name],
  ['Flat 4\nSample Apartments\nMumbai 400050\nPhone 9876543210', bandra.name],
  ['Kothrud, Pune', KOTHRUD],
  ['kothrud pu', KOTHRUD],
  ['Flat 2, Sample Society, Paud Road, Kothrud, Pune, MH, India', KOTHRUD],
  ['12 5th cross koramangala 4th block bangalore karnataka', KORAMANGALA],
  ['Kormangala, Bangalore', KORAMANGALA],
  ['Koramangala, Bengaluru Urban, Karnataka', KORAMANGALA],
  ['Bangalore', 'Bengaluru, Karnataka, India'],
  ['मुंबई', 'Mumbai, Maharashtra, India'],
  ['T. Nagar', 'T. Nagar, Chennai, Tamil Nadu, India'],
  ['Adyar, Chennai-20', 'Adyar, Chennai, Tamil Nadu, India'],
  ['salt lake', 'Salt Lake, Kolkata, West Bengal, India'],
  ['sec-62 noida up', NOIDA_SECTOR_62],
  ['Noida Sector 62', NOIDA_SECTOR_62],
  ['Sector 12, Dwarka', 'Dwarka, Delhi, India'],
  ['Dahisar West', 'Dahisar, Mumbai, Maharashtra, India'],
  ['12 Sample Street, Karad', 'Karad, Maharashtra, India'],
])('the first match for %j is %s', async (query, expectedName) => {
  expect((await searchNames(query))[0]).toBe(expectedName);
});

test('ranks namesakes by the size of their city', async () => {
  expect((await searchNames('Anna Nagar'))[0]).toContain('Chennai');
});

test('restricts namesakes to the city in the query', async () => {
  expect((await searchNames('Anna Nagar, Madurai'))[0]).toContain('Madurai');
});

test('matches a sector number exactly', async () => {
  expect(await searchNames('Sector 5, Gurgaon')).toEqual(['Sector 5, Gurugram, Haryana, India']);
});

test('includes the named locality when the PIN belongs to another', async () => {
  expect(await searchNames('Bandra West, Mumbai 400001')).toContain(bandra.name);
});

test('returns five distinct matches for a common name', async () => {
  expect(new Set(await searchNames('Rampur')).size).toBe(5);
});

test.each([
  '',
  ' ,.%* ',
  '🎂',
  '999999',
  'Kothrud, Mumbai',
  'Sector 999, Noida',
  'No 3, Sample Layout, Tumkur Road, Bangalore',
])('returns no match for %j', async (query) => {
  expect(await searchNames(query)).toEqual([]);
});

test('rejects a query longer than 300 characters', async () => {
  await expectFieldRefusal(customer.searchPlaces({ q: 'a'.repeat(301) }), 'q', 'too_long');
});

test('names the locality around a point', async () => {
  const { place } = await customer.findNearestPlace({ lat: bandra.lat, lon: bandra.lon });
  expect(place.name).toBe(bandra.name);
});

test('has no name for a point outside India', async () => {
  expect(await customer.findNearestPlace({ lat: 51.5, lon: -0.12 })).toEqual({ place: null });
});

describe.each([
  ['tuning', tuningLocalities],
  ['holdout', holdoutLocalities],
])('on the %s list', (_listName, localities) => {
  test('at least 90% of first matches are within 5 km', async () => {
    const accurateCount = (await measureErrors(localities)).filter((km) => km <= 5).length;
    expect(accurateCount / localities.length).toBeGreaterThanOrEqual(0.9);
  });

  test('at most 2% of first matches are more than 10 km off', async () => {
    const wrongCount = (await measureErrors(localities)).filter((km) => km > 10).length;
    expect(wrongCount / localities.length).toBeLessThanOrEqual(0.02);
  });
});

describe('in an Indian script', () => {
  test.each([
    ['बांद्रा वेस्ट', 'Bandra West'],
    ['बांद्रा पश्चिम', 'Bandra West'],
    ['बांद्रा वे', 'Bandra West'],
    ['bandra वेस्ट, Mumbai', 'Bandra West'],
    ['लाजपत नगर दिल्ली', 'Lajpat Nagar, Delhi'],
    ['कोरमंगला', 'Koramangala'],
    ['कोरमंगला बैंगलोर', 'Koramangala'],
    ['कोरमं', 'Koramangala'],
    ['मॉडल टा', 'Model Town'],
    ['कोथरूड पु', 'Kothrud'],
    ['फ्लैट 2, नमूना सोसाइटी, पौड रोड, कोथरूड, पुणे, महाराष्ट्र', 'Kothrud'],
    ['सेक्टर 62 नोएडा', 'Sector 62, Noida'],
    ['नोएडा सेक्टर ६२', 'Sector 62, Noida'],
    ['सेक्टर 62, नोएडा, उत्तर प्रदेश, भारत', 'Sector 62, Noida'],
    ['डीएलएफ़ फ़ेज़ 3', 'DLF Phase 3'],
    ['पहा\u095cगंज', 'Paharganj'],
    ['पहा\u0921\u093cगंज', 'Paharganj'],
    ['ऋषिकेश', 'Rishikesh'],
    ['बीड', 'Beed'],
    ['मंडी', 'Mandi, Himachal Pradesh'],
    ['গড়িয়াহাট', 'Gariahat'],
    ['નવરંગપુરા', 'Navrangpura'],
    ['ಕೋರಮಂಗಲ', 'Koramangala'],
    ['కూకట్\u200cపల్లి', 'Kukatpally'],
  ])('%j has the same first match as %j', async (query, latinQuery) => {
    const [expectedName] = await searchNames(latinQuery);
    expect(expectedName).toBeDefined();
    expect((await searchNames(query))[0]).toBe(expectedName);
  });

  test.each([
    'कोथरूड, मुंबई',
    'कोलाबा, कोलकाता',
    'सेक्टर 999 नोएडा',
    'नमूना लेआउट, तुमकुर रोड, बेंगलुरु',
    'रोहिणी, बैंगलोर',
    'नमूना हिल्स',
    'मेरा घर',
    '\u094d',
  ])('returns no match for %j', async (query) => {
    expect(await searchNames(query)).toEqual([]);
  });
});

/** Returns the km between both first matches, or null if the Hindi has none, for each Latin match. */
async function measureHindiErrors(spellings) {
  const errorsKm = [];
  for (const { latinQuery, hindiQuery } of spellings) {
    const [expected] = (await customer.searchPlaces({ q: latinQuery })).items;
    const [actual] = (await customer.searchPlaces({ q: hindiQuery })).items;
    if (expected) errorsKm.push(actual ? getDistanceKm(actual, expected) : null);
  }
  return errorsKm;
}

describe.each([
  ['tuning', tuningSpellings],
  ['holdout', holdoutSpellings],
])('on the Hindi %s list', (_listName, spellings) => {
  let errorsKm;
  beforeAll(async () => {
    errorsKm = await measureHindiErrors(spellings);
  });

  test('at least 90% of first matches are within 5 km of the Latin match', () => {
    const accurateCount = errorsKm.filter((km) => km !== null && km <= 5).length;
    expect(accurateCount / errorsKm.length).toBeGreaterThanOrEqual(0.9);
  });

  test('at most 2% of first matches are more than 5 km from the Latin match', () => {
    const wrongCount = errorsKm.filter((km) => km !== null && km > 5).length;
    expect(wrongCount / errorsKm.length).toBeLessThanOrEqual(0.02);
  });
});
