import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** The app names what it creates, so that the server knows a retry from a second one. */
export function newId(): string {
  // Not `randomUUID`: browsers lack it on plain HTTP, as when a phone opens a laptop's address.
  return v4({ random: getRandomBytes(16) });
}
