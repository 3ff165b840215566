import { isRefusal, type SignedIn, type User } from '@cake-market/contract';
import { QueryObserver } from '@tanstack/react-query';
import { closeAccountStorage, openAccountStorage, wipeAccountStorage } from './accountStorage';
import { trackActiveTab } from './activeTab';
import { api, sessionEndedAtom } from './api';
import { store, userAtom } from './currentUser';
import { saveCurrentPathAsDestination } from './destination';
import { clearImageCache } from './imageCache';
import { startLiveUpdates } from './live';
import { startOutbox } from './outbox';
import { queryClient } from './queries';
import { keepQueriesOnDevice } from './savedQueries';
import { keepSessionToken } from './server';
import { storage } from './storage';
import { createTabChannel } from './tabChannel';
import { toast } from './toast';
import { t } from './words';

/** Who is signed in. Without it a token counts for nothing: iOS keeps one after an uninstall. */
const USER_KEY = 'user';

const sessionChannel = createTabChannel<'signed_in' | 'signed_out'>('session');

let stops: (() => void)[] = [];
let signingOut = false;

export function setUser(user: User): void {
  queryClient.setQueryData(['me'], user);
}

function followUser(): () => void {
  const observer = new QueryObserver(queryClient, { queryKey: ['me'], queryFn: () => api.getMe() });
  return observer.subscribe(({ data: user }) => {
    if (!user || user === store.get(userAtom)) return;
    store.set(userAtom, user);
    void storage.setItem(USER_KEY, JSON.stringify(user));
  });
}

/** What the account saved stays on the device, for when it signs in again. */
function handleSessionExpiry(userId: string): void {
  if (signingOut) return;
  saveCurrentPathAsDestination(userId);
  toast.info(t('sessionEnded'));
  void forgetSession();
}

async function openAccount(user: User): Promise<void> {
  await openAccountStorage(user.id);
  const stopSaving = await keepQueriesOnDevice(user.id);
  setUser(user);
  store.set(sessionEndedAtom, false);
  store.set(userAtom, user);
  stops = [
    store.sub(sessionEndedAtom, () => handleSessionExpiry(user.id)),
    followUser(),
    startLiveUpdates(),
    trackActiveTab(),
    startOutbox(),
    stopSaving,
    closeAccountStorage,
  ];
}

export function closeAccount(): void {
  store.set(userAtom, null);
  for (const stop of stops.splice(0)) stop();
}

async function forgetSession(): Promise<void> {
  closeAccount();
  await storage.removeItem(USER_KEY);
  await keepSessionToken(undefined);
}

/** Asks nothing of the server, so the app opens offline too. */
export async function resumeSession(): Promise<void> {
  const user = await storage.getItem(USER_KEY);
  if (user) await openAccount(JSON.parse(user) as User);
}

/** Browser tabs share the session cookie, so they sign in and out together. */
export function followOtherTabs(): () => void {
  return sessionChannel.subscribe((event) => {
    closeAccount();
    if (event === 'signed_in') void resumeSession();
  });
}

export async function beginSession({ token, user }: SignedIn): Promise<void> {
  await keepSessionToken(token);
  await storage.setItem(USER_KEY, JSON.stringify(user));
  sessionChannel.post('signed_in');
  await openAccount(user);
}

/** Ends the session on the server, then removes all that the account kept on this device. */
export async function signOut(user: User, { everywhere }: { everywhere: boolean }): Promise<void> {
  signingOut = true;
  try {
    await api.logout({ everywhere }).catch((error: unknown) => {
      // An expired session needs no logout, but it cannot end the account's other sessions.
      if (everywhere || !isRefusal(error, 'signed_out')) throw error;
    });
    sessionChannel.post('signed_out');
    await forgetSession();
    await Promise.all([wipeAccountStorage(user.id), clearImageCache()]);
  } finally {
    signingOut = false;
    store.set(sessionEndedAtom, false);
  }
}
