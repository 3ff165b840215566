import type { NearbyBaker } from '@cake-market/contract';
import { useAtom, useAtomValue } from 'jotai';
import { accountAtom } from '../../../platform/accountStorage';
import { deliverToAtom } from '../deliverTo';

export type SelectedBaker = Pick<NearbyBaker, 'id' | 'businessName'>;

interface StoredSelection {
  localityName?: string;
  bakers: SelectedBaker[];
}

const selectionAtom = accountAtom<StoredSelection>('bakerSelection', { bakers: [] });

/** The bakers who will receive one request. Valid only for the locality they were selected in. */
export function useBakerSelection(): [SelectedBaker[], (bakers: SelectedBaker[]) => void] {
  const localityName = useAtomValue(deliverToAtom)?.name;
  const [selection, setSelection] = useAtom(selectionAtom);
  const selectedBakers = selection.localityName === localityName ? selection.bakers : [];
  return [selectedBakers, (bakers): void => setSelection({ localityName, bakers })];
}
