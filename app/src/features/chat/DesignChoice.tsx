import { useAtomValue } from 'jotai';
import Cake from 'lucide-react-native/icons/cake';
import { useState, type ReactNode } from 'react';
import type { PagedQuery } from '../../platform/queries';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { isShareable, type DesignView } from '../designs/designView';
import { useDesigns } from '../designs/queries';
import { selectedDesignIdAtom } from '../designs/selection';
import { StarterList } from '../designs/StarterList';
import { useStartDesign } from '../designs/useStartDesign';
import { DesignPicker } from './DesignPicker';
import { RequestSummary } from './RequestSummary';
import { t } from './words';

interface DesignChoiceState {
  query: PagedQuery<DesignView>;
  designs: DesignView[];
  selectedDesign: DesignView | undefined;
  selectDesign: (designId: string) => void;
}

function moveToFront(designs: DesignView[], designId: string | null): DesignView[] {
  return [
    ...designs.filter(({ id }) => id === designId),
    ...designs.filter(({ id }) => id !== designId),
  ];
}

/**
 * Selects `preferredId` initially, or else the design that was last used to find a baker. Omits
 * ordered designs other than `preferredId`.
 */
export function useDesignChoice(preferredId?: string): DesignChoiceState {
  const query = useDesigns();
  const lastSelectedId = useAtomValue(selectedDesignIdAtom);
  const defaultId = preferredId ?? lastSelectedId;
  const [selectedId, selectDesign] = useState(defaultId);
  const isSelectable = (design: DesignView): boolean =>
    isShareable(design) && (design.status !== 'ordered' || design.id === preferredId);
  const designs = moveToFront(query.data?.filter(isSelectable) ?? [], defaultId);
  const selectedDesign = designs.find(({ id }) => id === selectedId) ?? designs[0];
  return { query, designs, selectedDesign, selectDesign };
}

function NoShareableDesigns({ bakerId }: { bakerId?: string }): ReactNode {
  const startDesign = useStartDesign(bakerId);
  return (
    <>
      <EmptyState icon={Cake} title={t('share.empty.title')} body={t('share.empty.body')}>
        <Button label={t('share.startDesign')} onPress={() => startDesign()} />
      </EmptyState>
      <StarterList bakerId={bakerId} />
    </>
  );
}

function DesignSummary({ design }: { design: DesignView }): ReactNode {
  return (
    <Card>
      <RequestSummary design={design} request={{}} />
    </Card>
  );
}

interface DesignChoiceProps {
  state: DesignChoiceState;
  /** The baker to whom the builder returns with a new design. */
  bakerId?: string;
}

export function DesignChoice({ state, bakerId }: DesignChoiceProps): ReactNode {
  const { query, designs, selectedDesign, selectDesign } = state;
  if (!selectedDesign) {
    return <Loaded query={query}>{() => <NoShareableDesigns bakerId={bakerId} />}</Loaded>;
  }
  if (designs.length === 1 && !query.hasNextPage) return <DesignSummary design={selectedDesign} />;
  return (
    <DesignPicker
      designs={designs}
      selectedId={selectedDesign.id}
      onSelect={selectDesign}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
    />
  );
}
