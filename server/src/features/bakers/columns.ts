import {
  dietaryFlags,
  type Baker,
  type DietaryFlag,
  type NearbyBaker,
} from '@cake-market/contract';
import type { Selectable } from 'kysely';
import type { Bakers } from '../../platform/database/tables';

/** Bit `n` of `dietary_bits` is `dietaryFlags[n]`, so new flags must be appended to that array. */
const toDietaryBit = (flag: DietaryFlag): number => 1 << dietaryFlags.indexOf(flag);

export function toDietaryBits(flags: DietaryFlag[]): number {
  return flags.reduce((bits, flag) => bits | toDietaryBit(flag), 0);
}

/** The columns that `toBakerSummary` reads. */
export const summaryColumns = [
  'userId',
  'businessName',
  'localityName',
  'lat',
  'lon',
  'dietaryBits',
  'ratingSum',
  'ratingCount',
] as const;

export type SummaryRow = Pick<Selectable<Bakers>, (typeof summaryColumns)[number]>;

/** The fields that a profile and a search result share. */
export function toBakerSummary(row: SummaryRow): Pick<Baker, keyof Baker & keyof NearbyBaker> {
  return {
    id: row.userId,
    businessName: row.businessName,
    locality: { name: row.localityName, lat: row.lat, lon: row.lon },
    dietarySupport: dietaryFlags.filter((flag) => row.dietaryBits & toDietaryBit(flag)),
    ratingAvg: row.ratingCount ? row.ratingSum / row.ratingCount : null,
    ratingCount: row.ratingCount,
  };
}
