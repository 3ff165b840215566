import { sizes, type Client, type Place, type Role } from '@cake-market/contract';
import { httpClient } from '../httpClient';
import { renderCakeJpeg } from '../stand-ins/imageGenerator';
import type { SampleBakery } from './bakeries';
import { getSampleCake } from './cakes';
import type { DemoContext } from './context';

export const DEMO_PASSWORD = 'sample-cake';

export const demoEmails: Record<Role, string> = {
  customer: 'customer@example.com',
  baker: 'baker@example.com',
  delivery: 'rider@example.com',
};

export const SAMPLE_PHONE = '+919876543210';
const PORTFOLIO_PHOTO_COUNT = 3;

export type DemoUser = Client & { id: string; name: string };
export type DemoBaker = DemoUser & { locality: Place; pricePerInchMinor: number };

export async function createUser(
  { serverUrl }: Pick<DemoContext, 'serverUrl'>,
  role: Role,
  name: string,
  email = demoEmails[role],
): Promise<DemoUser> {
  const { token, user } = await httpClient(serverUrl).register({
    email,
    password: DEMO_PASSWORD,
    role,
  });
  const client = httpClient(serverUrl, token);
  await client.updateMe({ name, phone: SAMPLE_PHONE });
  return { ...client, id: user.id, name };
}

async function uploadPortfolio(baker: DemoUser, firstCakeIndex: number): Promise<void> {
  for (let offset = 0; offset < PORTFOLIO_PHOTO_COUNT; offset += 1) {
    const cakeIndex = firstCakeIndex + offset;
    const cake = getSampleCake(cakeIndex);
    const image = await baker.uploadImage({ bytes: await renderCakeJpeg(cake, cakeIndex) });
    await baker.savePortfolioItem({ imageId: image.id, caption: cake.theme });
  }
}

/** `bakerIndex` selects the e-mail address and the portfolio. Index 0 is the demo baker. */
export async function createBaker(
  context: DemoContext,
  { pricePerInchMinor, ...bakery }: SampleBakery,
  bakerIndex: number,
): Promise<DemoBaker> {
  const email = bakerIndex === 0 ? demoEmails.baker : `baker${bakerIndex}@example.com`;
  const baker = await createUser(context, 'baker', 'Sample Baker', email);
  const [locality] = (await baker.searchPlaces({ q: bakery.locality })).items;
  if (!locality) throw new Error(`The gazetteer has no match for "${bakery.locality}"`);

  await baker.saveBakery({
    ...bakery,
    bio: `${bakery.bio} This bakery is sample data.`,
    locality,
    radiusKm: 25,
    address: '12 Sample Lane',
    pickupPoint: { lat: locality.lat, lon: locality.lon },
  });
  await baker.saveBasePrices({
    basePrices: sizes.map((size) => ({ size, priceMinor: Number(size) * pricePerInchMinor })),
  });
  await uploadPortfolio(baker, bakerIndex * PORTFOLIO_PHOTO_COUNT);
  return { ...baker, locality, pricePerInchMinor };
}
