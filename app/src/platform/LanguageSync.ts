import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { api } from './api';
import { useOnline } from './connection';
import { store, useOptionalUser, userAtom } from './currentUser';
import { restoreLanguagePreference, useLanguage } from './language';
import { setUser } from './session';

/** The next launch retries, so a failure is logged and never shown. */
function logSyncError(error: unknown): void {
  console.warn('Language sync failed:', error);
}

/** Propagates the device's language to the app, and the app's language to the account. */
export function LanguageSync(): null {
  const deviceLocales = useLocales();
  const language = useLanguage();
  const userId = useOptionalUser()?.id;
  const isOnline = useOnline();

  // Android does not restart the app when the device's language changes.
  useEffect(() => {
    restoreLanguagePreference().catch(logSyncError);
  }, [deviceLocales]);

  // `user.language` is not a dependency: two devices that differ would overwrite it in a loop.
  useEffect(() => {
    const user = store.get(userAtom);
    if (!isOnline || !user || user.language === language) return;
    api.updateMe({ language }).then(setUser).catch(logSyncError);
  }, [userId, language, isOnline]);

  return null;
}
