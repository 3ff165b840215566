/**
 * Navigates in the same tab, because a popup opened after a request is blocked.
 * Resolves only if Back restores this page from the back/forward cache.
 */
export async function openPaymentPage(url: string): Promise<void> {
  window.location.assign(url);
  await new Promise((resolve) => window.addEventListener('pageshow', resolve, { once: true }));
}
