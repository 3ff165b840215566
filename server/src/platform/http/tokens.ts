import { randomBytes } from 'node:crypto';
import type { Settings } from '../../settings';
import { sign, signaturesMatch } from '../signing';

function appendSignature(settings: Settings, secret: string): string {
  return `${secret}.${sign(settings, 'session', secret)}`;
}

export function createToken(settings: Settings): string {
  return appendSignature(settings, randomBytes(32).toString('base64url'));
}

/** True if `createToken` made it with the current key. Only the database knows if it is still valid. */
export function isIssuedToken(settings: Settings, token: string): boolean {
  const [secret = ''] = token.split('.', 1);
  return signaturesMatch(appendSignature(settings, secret), token);
}
