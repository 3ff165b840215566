import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'session';

/** Readable while an iPhone is locked, and never restored to another device from a backup. */
const TOKEN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const serverUrl: string = process.env.EXPO_PUBLIC_API_URL ?? '';
export const credentials: RequestCredentials = 'omit';

let token: string | undefined;

export function sessionToken(): string | undefined {
  return (token ??= SecureStore.getItem(TOKEN_KEY) ?? undefined);
}

export async function keepSessionToken(newToken: string | undefined): Promise<void> {
  await (newToken
    ? SecureStore.setItemAsync(TOKEN_KEY, newToken, TOKEN_OPTIONS)
    : SecureStore.deleteItemAsync(TOKEN_KEY));
  token = newToken;
}
