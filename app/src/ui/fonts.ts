import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { loadAsync } from 'expo-font';
import { SERIF } from './theme';

export const loadFonts = (): Promise<void> => loadAsync({ [SERIF]: Fraunces_600SemiBold });
