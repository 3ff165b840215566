import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

/** The browser's Forward button restores a route with its original key. */
const finishedRouteKeys = new Set<string>();

/** If the screen is removed while `isFinished`, the browser's Forward button cannot reopen it. */
export function useFinishedScreenGuard(isFinished: boolean): void {
  const navigation = useNavigation();
  const { key } = useRoute();

  useEffect(() => {
    if (!isFinished) return undefined;
    return navigation.addListener('beforeRemove', () => finishedRouteKeys.add(key));
  }, [isFinished, navigation, key]);

  useEffect(() => {
    if (finishedRouteKeys.has(key)) navigation.goBack();
  }, [navigation, key]);
}
