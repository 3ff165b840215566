import { randomUUID } from 'node:crypto';
import type { BakeryDetails, Place, Role } from '@cake-market/contract';
import { httpClient } from '../../dev/httpClient';

export const PASSWORD = 'three tiers of mango';

export const bandra: Place = {
  name: 'Bandra West, Mumbai, Maharashtra, India',
  lat: 19.0596,
  lon: 72.8295,
};

const KM_PER_DEGREE = (Math.PI * 6371.0088) / 180;

export const northOf = (place: Place, km: number): Place => ({
  ...place,
  lat: place.lat + km / KM_PER_DEGREE,
});

export const newEmail = () => `sample-${randomUUID().slice(0, 8)}@example.com`;

/** Someone with a name and a phone. Every endpoint is a method, called as her. */
export async function newPerson({ url }: { url: string }, role: Role, name = `Sample ${role}`) {
  const email = newEmail();
  const { token, user } = await httpClient(url).register({ email, password: PASSWORD, role });
  const client = httpClient(url, token);
  await client.updateMe({ name, phone: '98765 43210' });
  return { ...client, id: user.id, email, name, token };
}

export type Person = Awaited<ReturnType<typeof newPerson>>;

export const newCustomer = (market: { url: string }, name = 'Sample Customer') =>
  newPerson(market, 'customer', name);

export async function newBaker(market: { url: string }, details: Partial<BakeryDetails> = {}) {
  const baker = await newPerson(market, 'baker', 'Sample Baker');
  const locality = details.locality ?? bandra;
  await baker.saveBakery({
    businessName: 'Sample Bakes',
    bio: 'Celebration cakes, baked to order.',
    locality,
    radiusKm: 15,
    dietarySupport: ['eggless'],
    address: '12 Sample Lane',
    pickupPoint: { lat: locality.lat, lon: locality.lon },
    ...details,
  });
  return baker;
}

/** A rider who has joined `baker`. */
export async function newRider(market: { url: string }, baker: Person, name = 'Sample Rider') {
  const rider = await newPerson(market, 'delivery', name);
  await rider.joinBaker({ code: (await baker.createLinkCode()).code });
  return rider;
}
