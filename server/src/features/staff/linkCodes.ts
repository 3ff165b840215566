import { randomInt } from 'node:crypto';
import {
  HOUR,
  later,
  LINK_CODE_LENGTH,
  LINK_CODE_TTL,
  Refusal,
  type LinkCode,
  type Party,
} from '@cake-market/contract';
import { spendTry, type Allowance } from '../../platform/allowance';
import { violates } from '../../platform/database/sql';
import type { Served } from '../../platform/http/route';
import type { Reader, Services } from '../../platform/services';
import { createLink } from './links';

/** Omits 0, O, Q, 1, I and L, and the letters B, G, S, U and Z, which resemble 8, 6, 5, V and 2. */
const CODE_ALPHABET = '23456789ACDEFHJKMNPRTVWXY';

const GUESSES_PER_RIDER: Allowance = { name: 'link_code_rider', tries: 10, per: HOUR };
/** Bounds guessing from many accounts. It is higher because carriers share IP addresses. */
const GUESSES_PER_IP_ADDRESS: Allowance = { name: 'link_code_ip', tries: 100, per: HOUR };

function generateCode(): string {
  const pickCharacter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: LINK_CODE_LENGTH }, pickCharacter).join('');
}

export async function getLinkCode(
  { db, clock }: Reader,
  bakerId: string,
): Promise<Served<LinkCode> | null> {
  const linkCode = await db
    .selectFrom('linkCodes')
    .select(['code', 'expiresAt'])
    .where('bakerId', '=', bakerId)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  return linkCode ?? null;
}

export async function createLinkCode(
  services: Services,
  bakerId: string,
): Promise<Served<LinkCode>> {
  const linkCode = { code: generateCode(), expiresAt: later(services.clock.now(), LINK_CODE_TTL) };
  try {
    await services.transact(({ db }) =>
      db
        .insertInto('linkCodes')
        .values({ bakerId, ...linkCode })
        .onConflict((conflict) => conflict.column('bakerId').doUpdateSet(linkCode))
        .execute(),
    );
    return linkCode;
  } catch (error) {
    // The code collided with another baker's.
    if (violates(error, 'unique')) return createLinkCode(services, bakerId);
    throw error;
  }
}

export async function joinBaker(
  services: Services,
  riderId: string,
  code: string,
  ipAddress: string,
): Promise<Party> {
  const refundRiderGuess = await spendTry(services, GUESSES_PER_RIDER, riderId);
  const refundIpAddressGuess = await spendTry(services, GUESSES_PER_IP_ADDRESS, ipAddress);
  const baker = await services.db
    .selectFrom('linkCodes')
    .innerJoin('parties', 'parties.id', 'linkCodes.bakerId')
    .select(['linkCodes.bakerId as id', 'parties.name'])
    .where('code', '=', code)
    .where('expiresAt', '>', services.clock.now())
    .executeTakeFirstOrThrow(() => Refusal.ofField('code', 'link_code_wrong'));
  await Promise.all([refundRiderGuess(), refundIpAddressGuess()]);
  await services.transact((tx) => createLink(tx, { bakerId: baker.id, riderId }));
  return baker;
}
