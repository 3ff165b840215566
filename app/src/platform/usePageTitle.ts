import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Platform } from 'react-native';

const APP_NAME = 'Cake Market';

/** Sets the browser tab's title. The navigator's `title` option would re-render the whole stack. */
export function usePageTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      document.title = title === APP_NAME ? title : `${title} · ${APP_NAME}`;
    }, [title]),
  );
}
