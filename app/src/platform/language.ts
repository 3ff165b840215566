import { Language, loadLanguage, setActiveLanguage } from '@cake-market/contract';
import { getLocales } from 'expo-localization';
import { atom, useAtomValue } from 'jotai';
import { Platform } from 'react-native';
import { store } from './currentUser';
import { storage } from './storage';

export type LanguagePreference = Language | 'device';

/** Stored per device, not per account, because a visitor has a language too. */
const STORAGE_KEY = 'language';

const preferenceAtom = atom<LanguagePreference>('device');
const languageAtom = atom<Language>('en');

export const useLanguagePreference = (): LanguagePreference => useAtomValue(preferenceAtom);
export const useLanguage = (): Language => useAtomValue(languageAtom);

/** Returns the first supported language in the device's ranked list. */
function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => Language.allows(code)) ?? 'en';
}

/** Rejects, and changes nothing, if a browser cannot download the language's catalog. */
async function applyLanguagePreference(preference: LanguagePreference): Promise<void> {
  const language = preference === 'device' ? getDeviceLanguage() : preference;
  await loadLanguage(language);
  setActiveLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
  store.set(preferenceAtom, preference);
  store.set(languageAtom, language);
}

export async function saveLanguagePreference(preference: LanguagePreference): Promise<void> {
  await applyLanguagePreference(preference);
  await storage.setItem(STORAGE_KEY, preference);
}

export async function restoreLanguagePreference(): Promise<void> {
  const storedValue = await storage.getItem(STORAGE_KEY);
  await applyLanguagePreference(Language.allows(storedValue) ? storedValue : 'device');
}
