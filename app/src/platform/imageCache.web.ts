/** A page cannot clear the browser's cache. A private image expires from it within a day. */
export const clearImageCache = (): Promise<void> => Promise.resolve();
