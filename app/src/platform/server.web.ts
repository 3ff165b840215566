export const serverUrl: string = window.location.origin;

// A browser holds the session in an HttpOnly cookie, so there is no token to keep or send.
export const credentials: RequestCredentials = 'same-origin';

export function sessionToken(): undefined {}

export async function keepSessionToken(): Promise<void> {}
