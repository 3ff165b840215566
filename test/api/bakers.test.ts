import { bakerLimits } from '@cake-market/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { expectFieldRefusal, expectRefusal, listErrorCodes, marketForFile } from '../support/api';
import { sharedDesign } from '../support/journey';
import { bandra, newBaker, newCustomer, newPerson, type Person } from '../support/people';
import { uploadSmallPhoto } from '../support/pictures';

const market = await marketForFile();

const addPortfolioItem = async (baker: Person, caption?: string) =>
  baker.savePortfolioItem({ imageId: await uploadSmallPhoto(baker), caption });

const listPortfolio = async (baker: Person) =>
  (await market.visitor.listPortfolio({ bakerId: baker.id, limit: 100 })).items;

describe('profile', () => {
  test('a baker has no bakery before set-up', async () => {
    const baker = await newPerson(market, 'baker');
    await expectRefusal(baker.getBakery(), 'not_found');
  });

  test('saving a bakery completes set-up', async () => {
    const baker = await newBaker(market);
    expect((await baker.getMe()).needs).toBeNull();
  });

  test('editing the details keeps the base prices', async () => {
    const baker = await newBaker(market);
    const basePrices = [{ size: '8', priceMinor: 1200_00 }];
    const bakery = await baker.saveBasePrices({ basePrices });
    const edited = await baker.saveBakery({ ...bakery, businessName: 'Sample Oven' });
    expect(edited).toMatchObject({ businessName: 'Sample Oven', basePrices });
  });

  test('public output omits the phone, street address and pickup point', async () => {
    const baker = await newBaker(market, {
      businessName: 'Sample Discreet',
      address: '7 Private Street',
      pickupPoint: { lat: 19.061234, lon: 72.831234 },
    });
    const customer = await newCustomer(market);
    const profile = await market.visitor.getBaker({ id: baker.id });
    const { items } = await customer.searchBakers({ ...bandra, businessName: 'Sample Discreet' });
    expect(items).toHaveLength(1);
    expect(JSON.stringify([profile, items])).not.toMatch(
      /9876543210|Private Street|19\.061234|72\.831234/,
    );
  });

  test.each([
    [0.5, 'too_small'],
    [51, 'too_big'],
  ] as const)('a radius of %d km is rejected', async (radiusKm, code) => {
    await expectFieldRefusal(newBaker(market, { radiusKm }), 'radiusKm', code);
  });
});

describe('FSSAI number', () => {
  test.each([
    ['21521000000123', '21521000000123'],
    [' 2 15 21 000 000123 ', '21521000000123'],
    ['2152-1000-0001-23', '21521000000123'],
    ['FSSAI Lic. No.: 21521000000123', '21521000000123'],
    ['२१५२१००००००१२३', '21521000000123'],
    ['  ', null],
    [undefined, null],
  ])('%j is stored as %j', async (fssaiNumber, expected) => {
    const { id } = await newBaker(market, { fssaiNumber });
    expect((await market.visitor.getBaker({ id })).fssaiNumber).toBe(expected);
  });

  test.each(['2152100000012', '215210000001234', '2152100000O123', 'applied'])(
    '%j is rejected',
    async (fssaiNumber) => {
      await expectFieldRefusal(newBaker(market, { fssaiNumber }), 'fssaiNumber', 'fssai_invalid');
    },
  );
});

describe('base prices', () => {
  test('are sorted by size', async () => {
    const baker = await newBaker(market);
    const { basePrices } = await baker.saveBasePrices({
      basePrices: [
        { size: '10 in', priceMinor: 1800_00 },
        { size: '6', priceMinor: 800_00 },
      ],
    });
    expect(basePrices.map((price) => price.size)).toEqual(['6', '10']);
  });

  test('reject a duplicate size', async () => {
    const baker = await newBaker(market);
    const basePrices = [800_00, 900_00].map((priceMinor) => ({ size: '6', priceMinor }));
    await expectRefusal(baker.saveBasePrices({ basePrices }), 'base_price_duplicate');
  });
});

describe('portfolio', () => {
  test('lists the newest item first', async () => {
    const baker = await newBaker(market);
    await addPortfolioItem(baker, 'First');
    await addPortfolioItem(baker, 'Second');
    expect((await listPortfolio(baker)).map((item) => item.caption)).toEqual(['Second', 'First']);
  });

  test('images are public', async () => {
    const { image } = await addPortfolioItem(await newBaker(market));
    const response = await fetch(market.url + image.url);
    expect(response.headers.get('cache-control')).toMatch(/^public/);
  });

  test('saving an item again without a caption keeps its caption', async () => {
    const baker = await newBaker(market);
    const { id } = await addPortfolioItem(baker, 'Mango');
    await baker.savePortfolioItem({ imageId: id });
    expect(await listPortfolio(baker)).toMatchObject([{ id, caption: 'Mango' }]);
  });

  test('parallel requests fill exactly 30 items', async () => {
    const baker = await newBaker(market);
    const imageIds = await Promise.all(Array.from({ length: 34 }, () => uploadSmallPhoto(baker)));
    const errorCodes = await listErrorCodes(
      imageIds.map((imageId) => baker.savePortfolioItem({ imageId })),
    );
    expect(errorCodes).toEqual(Array(4).fill('portfolio_full'));
    expect(await listPortfolio(baker)).toHaveLength(30);
  });

  test('a caption can be changed when the portfolio is full', async () => {
    const baker = await newBaker(market);
    const [item] = await Promise.all(
      Array.from({ length: bakerLimits.portfolio }, () => addPortfolioItem(baker)),
    );
    const edited = await baker.savePortfolioItem({ imageId: item.id, caption: 'Rasmalai' });
    expect(edited.caption).toBe('Rasmalai');
  });

  test('another user’s image cannot be added', async () => {
    const imageId = await uploadSmallPhoto(await newCustomer(market));
    const baker = await newBaker(market);
    await expectRefusal(baker.savePortfolioItem({ imageId }), 'not_found');
  });

  test('another baker’s item cannot be deleted', async () => {
    const { id } = await addPortfolioItem(await newBaker(market));
    const otherBaker = await newBaker(market);
    await expectRefusal(otherBaker.deletePortfolioItem({ imageId: id }), 'not_found');
  });

  test('a deleted item’s file is removed by the next sweep', async () => {
    const baker = await newBaker(market);
    const { id, image } = await addPortfolioItem(baker);
    await baker.deletePortfolioItem({ imageId: id });
    await market.sweep();
    expect((await fetch(market.url + image.url)).status).toBe(404);
  });
});

describe('with requireFssai', () => {
  beforeAll(() => void (market.services.settings.requireFssai = true));
  afterAll(() => void (market.services.settings.requireFssai = false));

  test('the profile of a baker without a number takes no new business', async () => {
    const { id } = await newBaker(market);
    expect((await market.visitor.getBaker({ id })).takesNewBusiness).toBe(false);
  });

  test('a request to a baker without a number is refused', async () => {
    await expectRefusal(sharedDesign(market), 'no_new_business');
  });

  test('a request to a baker with a number is delivered', async () => {
    const baker = await newBaker(market, { fssaiNumber: '21500000000001' });
    const { conversationId } = await sharedDesign(market, { baker });
    expect((await baker.getConversation({ id: conversationId })).requestStatus).toBe('pending');
  });
});
