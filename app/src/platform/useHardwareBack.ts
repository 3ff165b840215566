import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsOnScreen } from './useIsOnScreen';

/** While `isEnabled`, Android's Back calls `onBack` instead of leaving the current screen. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const isOnScreen = useIsOnScreen();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled || !isOnScreen) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return (): void => subscription.remove();
  }, [isEnabled, isOnScreen]);
}
