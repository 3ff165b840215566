import {
  notFound,
  Refusal,
  type Baker,
  type Bakery,
  type BakeryDetails,
} from '@cake-market/contract';
import { omit } from 'es-toolkit/object';
import { jsonb } from '../../platform/database/sql';
import type { Reader, Tx } from '../../platform/services';
import { toBakerSummary, toDietaryBits } from './columns';
import { ensureShopLink } from './shop/links';

export async function getBakery({ db, settings }: Reader, bakerId: string): Promise<Bakery> {
  const row = await db
    .selectFrom('bakers')
    .innerJoin('users', 'users.id', 'bakers.userId')
    .selectAll('bakers')
    .select('users.takesNewBusiness')
    .where('userId', '=', bakerId)
    .executeTakeFirstOrThrow(notFound);
  return {
    ...toBakerSummary(row),
    bio: row.bio,
    radiusKm: row.radiusKm,
    fssaiNumber: row.fssaiNumber,
    basePrices: row.basePrices,
    takesNewBusiness: row.takesNewBusiness && (!settings.requireFssai || row.fssaiNumber !== null),
    isPaused: row.isPaused,
    address: row.address,
    pickupPoint: { lat: row.pickupLat, lon: row.pickupLon },
  };
}

export async function getBaker(reader: Reader, bakerId: string): Promise<Baker> {
  return omit(await getBakery(reader, bakerId), ['address', 'pickupPoint']);
}

export async function lockBaker({ db }: Tx, bakerId: string): Promise<void> {
  await db
    .selectFrom('bakers')
    .select('userId')
    .where('userId', '=', bakerId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

export async function saveBakery(tx: Tx, bakerId: string, details: BakeryDetails): Promise<Bakery> {
  const columns = {
    businessName: details.businessName,
    bio: details.bio,
    localityName: details.locality.name,
    lat: details.locality.lat,
    lon: details.locality.lon,
    radiusKm: details.radiusKm,
    dietaryBits: toDietaryBits(details.dietarySupport),
    address: details.address,
    pickupLat: details.pickupPoint.lat,
    pickupLon: details.pickupPoint.lon,
    fssaiNumber: details.fssaiNumber ?? null,
  };
  await tx.db
    .insertInto('bakers')
    .values({ userId: bakerId, ...columns })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
    .execute();
  await ensureShopLink(tx, bakerId, details.businessName);
  tx.hint([bakerId], ['me'], ['bakers']);
  return getBakery(tx, bakerId);
}

export async function saveBasePrices(
  tx: Tx,
  bakerId: string,
  basePrices: Bakery['basePrices'],
): Promise<Bakery> {
  const sizeCount = new Set(basePrices.map((price) => price.size)).size;
  if (sizeCount < basePrices.length) throw Refusal.ofField('basePrices', 'base_price_duplicate');
  const sortedPrices = basePrices.toSorted((a, b) => Number(a.size) - Number(b.size));
  await tx.db
    .updateTable('bakers')
    .set({ basePrices: jsonb(sortedPrices) })
    .where('userId', '=', bakerId)
    .execute();
  tx.hint([bakerId], ['bakers']);
  return getBakery(tx, bakerId);
}

export async function setBakeryPaused(tx: Tx, bakerId: string, isPaused: boolean): Promise<Bakery> {
  await tx.db.updateTable('bakers').set({ isPaused }).where('userId', '=', bakerId).execute();
  tx.hint([bakerId], ['bakers']);
  return getBakery(tx, bakerId);
}
