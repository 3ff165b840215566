import { useNavigation } from '@react-navigation/native';
import { createDraft, type DesignChanges } from './drafts';
import { NEW_DESIGN_ID } from './routes';

/**
 * Returns a function that opens the builder on a new draft, blank unless `initial` is given.
 * With `bakerId`, the builder leads to that baker instead of the baker search.
 */
export function useStartDesign(bakerId?: string): (initial?: DesignChanges) => void {
  const navigation = useNavigation();
  return (initial) => {
    navigation.navigate('Builder', {
      designId: initial ? createDraft(initial) : NEW_DESIGN_ID,
      bakerId,
    });
  };
}
