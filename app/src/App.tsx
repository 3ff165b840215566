import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Navigation } from './navigation/Navigation';
import { loadDeferredScreens } from './navigation/screenRegistry';
import { store, userAtom } from './platform/currentUser';
import { restoreDestination } from './platform/destination';
import { DeviceProviders } from './platform/DeviceProviders';
import { restoreLanguagePreference } from './platform/language';
import { LanguageSync } from './platform/LanguageSync';
import { queryClient } from './platform/queries';
import { watchConnection } from './platform/reconnect';
import { closeAccount, followOtherTabs, resumeSession } from './platform/session';
import { ConfirmHost } from './ui/confirm';
import { Crashed } from './ui/Crashed';
import { loadFonts } from './ui/fonts';
import { ThemeProvider } from './ui/ThemeProvider';
import { Toasts } from './ui/Toasts';

void SplashScreen.preventAutoHideAsync();

async function restoreSignedInApp(): Promise<void> {
  await resumeSession();
  if (store.get(userAtom)) await loadDeferredScreens();
}

function useStartUp(): boolean {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    const stopWatching = watchConnection();
    const stopFollowingTabs = followOtherTabs();
    void Promise.allSettled([
      restoreSignedInApp(),
      restoreDestination(),
      restoreLanguagePreference(),
      loadFonts(),
    ]).then(() => {
      setStarted(true);
      SplashScreen.hide();
    });
    return (): void => {
      stopWatching();
      stopFollowingTabs();
      closeAccount();
    };
  }, []);
  return started;
}

export function App(): ReactNode {
  if (!useStartUp()) return null;
  return (
    <ThemeProvider>
      <DeviceProviders>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          <ErrorBoundary
            FallbackComponent={Crashed}
            onReset={() => void queryClient.resetQueries()}
          >
            <Navigation />
          </ErrorBoundary>
          <LanguageSync />
          <ConfirmHost />
          <Toasts />
        </QueryClientProvider>
      </DeviceProviders>
    </ThemeProvider>
  );
}
