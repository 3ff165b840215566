import { randomUUID } from 'node:crypto';
import { bakerSorts, dietaryFlags, getDistanceKm } from '@cake-market/contract';
import fc from 'fast-check';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { toDietaryBits } from '../../server/src/features/bakers/columns';
import { MIN_UUID } from '../../server/src/platform/database/paging';
import { jsonb } from '../../server/src/platform/database/sql';
import { expectFieldRefusal, marketForFile } from '../support/api';
import { bandra, newBaker, newCustomer, northOf } from '../support/people';
import { uploadSamplePhoto } from '../support/pictures';

const market = await marketForFile();
const customer = await newCustomer(market);
const { db, settings } = market.services;
const origin = { lat: bandra.lat, lon: bandra.lon };

const deleteBakers = () => db.deleteFrom('bakers').execute();
beforeEach(deleteBakers);

/** Inserts rows directly, because registration hashes a password per baker. */
async function insertBakers(fixtures) {
  const bakers = fixtures.map((fixture) => ({ id: randomUUID(), ...fixture }));
  const userRows = bakers.map(({ id, user }) => ({
    id,
    role: 'baker',
    email: `${id}@example.com`,
    createdAt: market.clock.now(),
    ...user,
  }));
  const bakerRows = bakers.map(({ id, point = origin, priceMinor, rating, ...baker }) => ({
    userId: id,
    businessName: baker.name ?? 'Sample Bakes',
    bio: '',
    localityName: bandra.name,
    lat: point.lat,
    lon: point.lon,
    radiusKm: baker.radiusKm ?? 15,
    dietaryBits: toDietaryBits(baker.dietary ?? []),
    address: '12 Sample Lane',
    pickupLat: point.lat,
    pickupLon: point.lon,
    fssaiNumber: baker.fssaiNumber,
    basePrices: jsonb(priceMinor ? [{ size: '6', priceMinor }] : []),
    ratingSum: rating ? rating * 2 : 0,
    ratingCount: rating ? 2 : 0,
  }));
  await db.insertInto('users').values(userRows).execute();
  await db.insertInto('bakers').values(bakerRows).execute();
  return bakers;
}

async function searchAllPages(search) {
  const items = [];
  let cursor;
  do {
    const page = await customer.searchBakers({ ...origin, ...search, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

const searchNames = async (search = {}) =>
  (await searchAllPages(search)).map((baker) => baker.businessName);

const rankGetters = {
  distance: () => 0,
  rating: (baker) => -(baker.rating ?? 0),
  price: (baker) => baker.priceMinor ?? Number.MAX_SAFE_INTEGER,
};

/** The reference search. It filters and sorts every baker, with distances from @turf/distance. */
function listExpectedResults(bakers, search) {
  const { sort, dietary = [], businessName } = search;
  const getRank = rankGetters[sort];
  return bakers
    .map((baker) => ({ ...baker, distanceKm: getDistanceKm(search, baker.point) }))
    .filter((baker) => baker.distanceKm <= Math.min(25, baker.radiusKm))
    .filter((baker) => dietary.every((flag) => baker.dietary.includes(flag)))
    .filter((baker) => !businessName || baker.name.includes(businessName))
    .sort(
      (a, b) => getRank(a) - getRank(b) || a.distanceKm - b.distanceKm || (a.id < b.id ? -1 : 1),
    )
    .map(({ id, distanceKm }) => ({ id, distanceKm: expect.closeTo(distanceKm, 6) }));
}

test.each(bakerSorts)('paging by %s matches a full scan', async (sort) => {
  // The 0.37 makes offsets asymmetric: mirrored points would tie up to floating-point error.
  const offsetDegrees = fc.integer({ min: -2400, max: 2400 }).map((step) => (step + 0.37) / 10_000);
  const bakerFixture = fc.record({
    latOffset: offsetDegrees,
    lonOffset: offsetDegrees,
    radiusKm: fc.integer({ min: 1, max: 50 }),
    dietary: fc.subarray([...dietaryFlags], { minLength: 2 }),
    rating: fc.constantFrom(undefined, 1, 4.5, 5),
    priceMinor: fc.constantFrom(undefined, 100, 800_00, 5_00_000_00),
  });
  const searchInput = fc.record({
    lat: fc.integer({ min: 8, max: 35 }),
    lon: fc.integer({ min: 68, max: 97 }),
    dietary: fc.subarray([...dietaryFlags], { maxLength: 2 }),
    limit: fc.integer({ min: 1, max: 8 }),
  });
  const bakerFixtures = fc.array(bakerFixture, { minLength: 30, maxLength: 50 });

  const property = fc.asyncProperty(searchInput, bakerFixtures, async (search, fixtures) => {
    await deleteBakers();
    const bakers = await insertBakers(
      fixtures.map((fixture) => {
        const point = { lat: search.lat + fixture.latOffset, lon: search.lon + fixture.lonOffset };
        return { ...fixture, point };
      }),
    );
    const expected = listExpectedResults(bakers, { ...search, sort });
    expect(await searchAllPages({ ...search, sort })).toMatchObject(expected);
  });
  await fc.assert(property, { numRuns: 15 });
});

describe('a dense city, whose bakers share 40 points', () => {
  const points = Array.from({ length: 40 }, (_, index) => ({
    lat: origin.lat + 0.006 * index * Math.sin(index),
    lon: origin.lon + 0.006 * index * Math.cos(index),
  }));
  const bakerFixture = fc.record({
    name: fc.string({ unit: fc.constantFrom('a', 'b', 'क'), minLength: 6, maxLength: 12 }),
    point: fc.constantFrom(...points),
    radiusKm: fc.integer({ min: 1, max: 50 }),
    rating: fc.constantFrom(undefined, 1, 4.5, 5),
    priceMinor: fc.constantFrom(undefined, 100, 800_00, 5_00_000_00),
  });
  const fixtures = fc.sample(bakerFixture, { numRuns: 400, seed: 1 });

  // One letter occurs about 1,200 times, which makes it a common name. Three make a rare one.
  describe.each(['', 'क', 'aकb'])('with the name %j', (businessName) => {
    test.each(bakerSorts)('paging by %s matches a full scan', async (sort) => {
      const search = { ...origin, sort, businessName, limit: 30 };
      const expected = listExpectedResults(await insertBakers(fixtures), search);
      expect(expected.length).toBeGreaterThan(search.limit);
      expect(await searchAllPages(search)).toMatchObject(expected);
    });
  });
});

test.each(bakerSorts)('paging by %s returns bakers at the same point once each', async (sort) => {
  const names = ['A', 'B', 'C', 'D', 'E'];
  await insertBakers(names.map((name) => ({ name, point: northOf(bandra, 3.3) })));
  expect((await searchNames({ sort, limit: 2 })).sort((a, b) => a.localeCompare(b))).toEqual(names);
});

test.each([
  { distanceKm: 4.99, radiusKm: 5, resultCount: 1 },
  { distanceKm: 5.01, radiusKm: 5, resultCount: 0 },
  { distanceKm: 24.99, radiusKm: 50, resultCount: 1 },
  { distanceKm: 25.01, radiusKm: 50, resultCount: 0 },
])(
  '$distanceKm km away with radius $radiusKm gives $resultCount results',
  async ({ distanceKm, radiusKm, resultCount }) => {
    await insertBakers([{ point: northOf(bandra, distanceKm), radiusKm }]);
    expect(await searchNames()).toHaveLength(resultCount);
  },
);

test.each(['suspendedAt', 'deletionRequestedAt'])(
  'an account with %s is not listed',
  async (column) => {
    await insertBakers([{ name: 'Active' }, { name: 'Inactive', user: { [column]: new Date() } }]);
    expect(await searchNames()).toEqual(['Active']);
  },
);

test('requireFssai lists only bakers with an FSSAI number', async () => {
  settings.requireFssai = true;
  onTestFinished(() => void (settings.requireFssai = false));
  await insertBakers([{ name: 'Licensed', fssaiNumber: '21521000000123' }, { name: 'Unlicensed' }]);
  expect(await searchNames()).toEqual(['Licensed']);
});

test.each([
  ['OVEN', ['Sample’s Oven']],
  ["  sample's   oven ", ['Sample’s Oven']],
  ['samples', ['Sample’s Oven']],
  ['creme', ['Sample Crème']],
  ['केक', ['नमूना केक']],
  ['%', ['Sample 100% Cocoa']],
  ['_', []],
  ['\\', []],
  ["' or 1=1 --", []],
])('the name search %j matches %j', async (businessName, expected) => {
  const names = ['Sample’s Oven', 'Sample Crème', 'नमूना केक', 'Sample 100% Cocoa'];
  await insertBakers(names.map((name) => ({ name })));
  expect(await searchNames({ businessName })).toEqual(expected);
});

test('a name search compares characters after the twentieth', async () => {
  const names = ['Sample Celebration Cakes East', 'Sample Celebration Cakes West'];
  await insertBakers(names.map((name) => ({ name })));
  expect(await searchNames({ businessName: names[1] })).toEqual([names[1]]);
});

test('a name of only punctuation is found', async () => {
  await insertBakers([{ name: '...' }]);
  expect(await searchNames({ businessName: '...' })).toEqual(['...']);
});

test('a renamed baker is found by her new name', async () => {
  const baker = await newBaker(market);
  await baker.saveBakery({ ...(await baker.getBakery()), businessName: 'Renamed Oven' });
  expect(await searchNames({ businessName: 'renamed' })).toEqual(['Renamed Oven']);
});

test('a baker who moved is found by name in her new city', async () => {
  const baker = await newBaker(market);
  const bakery = await baker.getBakery();
  const { lat, lon } = northOf(bandra, 500);
  await baker.saveBakery({
    ...bakery,
    locality: { ...bandra, lat, lon },
    pickupPoint: { lat, lon },
  });
  const { businessName } = bakery;
  expect(await searchNames({ lat, lon, businessName })).toEqual([businessName]);
});

test.each(['x', `1_${MIN_UUID}`, `0.5_1_${MIN_UUID}`, `2147483648_1_${MIN_UUID}`])(
  'the malformed cursor %s is rejected',
  async (cursor) => {
    await expectFieldRefusal(customer.searchBakers({ ...origin, cursor }), 'cursor', 'invalid');
  },
);

describe('a result', () => {
  test('has the lowest base price', async () => {
    const baker = await newBaker(market);
    await baker.saveBasePrices({
      basePrices: [
        { size: '6', priceMinor: 900_00 },
        { size: '8', priceMinor: 850_00 },
      ],
    });
    expect(await searchAllPages({})).toMatchObject([{ fromPriceMinor: 850_00 }]);
  });

  test('has the three newest portfolio photos', async () => {
    const baker = await newBaker(market);
    const imageIds = [];
    for (let count = 0; count < 4; count++) {
      const { id } = await uploadSamplePhoto(baker);
      await baker.savePortfolioItem({ imageId: id });
      imageIds.unshift(id);
    }
    const [{ photos }] = await searchAllPages({});
    expect(photos.map((photo) => photo.id)).toEqual(imageIds.slice(0, 3));
  });
});
