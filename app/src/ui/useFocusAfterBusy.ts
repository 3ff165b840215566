import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Only browsers need this: see the `.web` file. */
export function useFocusAfterBusy(_ref: RefObject<View | null>, _isBusy: boolean): void {}
