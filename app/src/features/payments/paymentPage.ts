import { getPaymentReturnDeepLink } from '@cake-market/contract';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Resolves when the user is back in the app, by deep link or by closing the browser. */
export async function openPaymentPage(url: string, orderId: string): Promise<void> {
  // An ephemeral session skips the iOS "wants to sign in" prompt.
  await openAuthSessionAsync(url, getPaymentReturnDeepLink(orderId), {
    preferEphemeralSession: true,
  });
}
