import {
  bakerLimits,
  dietaryFlags,
  getDietaryLabel,
  type BakerSort,
  type Place,
} from '@cake-market/contract';
import { useAtom } from 'jotai';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDebouncedValue } from '../../../platform/useDebouncedValue';
import { Button, IconButton } from '../../../ui/Button';
import { CheckboxChips } from '../../../ui/ChipGroup';
import { Row, Stack } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { TextField } from '../../../ui/TextField';
import { space, useIsWide } from '../../../ui/theme';
import type { DesignView } from '../../designs/designView';
import { DateFilterChip } from '../../schedule/DateFilterChip';
import { useRequestedDay } from '../../schedule/requestedDay';
import { deliverToAtom } from '../deliverTo';
import { t } from '../words';
import { BakerResults } from './BakerResults';
import { BakerSelectionFooter } from './BakerSelection';
import { DeliverToButton } from './DeliverToButton';
import { DeliverToPrompt } from './DeliverToPrompt';
import { SelectedDesignBanner, useSelectedDesign } from './SelectedDesign';
import { SortButton } from './SortButton';
import { useBakerSelection } from './useBakerSelection';

const NAME_DEBOUNCE_MS = 300;

function SearchScreen({ deliverTo, design }: { deliverTo: Place; design?: DesignView }): ReactNode {
  const isWide = useIsWide();
  const [selectedBakers] = useBakerSelection();
  const [view, setView] = useState<'list' | 'map'>('list');
  const [sort, setSort] = useState<BakerSort>('distance');
  const [dietary, setDietary] = useState(design?.cake.dietary ?? []);
  const [availableOn, setAvailableOn] = useRequestedDay();
  // Null while the name field is closed.
  const [nameInput, setNameInput] = useState<string | null>(null);
  const businessName = useDebouncedValue(nameInput?.trim() ?? '', NAME_DEBOUNCE_MS);

  function clearFilters(): void {
    setDietary([]);
    setAvailableOn(undefined);
    setNameInput(null);
  }

  const searchToggle =
    nameInput === null ? (
      <IconButton icon={Search} label={t('search.open')} onPress={() => setNameInput('')} />
    ) : (
      <IconButton icon={X} label={t('search.close')} onPress={() => setNameInput(null)} />
    );
  const viewToggle =
    view === 'list' ? (
      <Button
        small
        kind="secondary"
        icon={MapIcon}
        label={t('search.showMap')}
        onPress={() => setView('map')}
      />
    ) : (
      <Button
        small
        kind="secondary"
        icon={List}
        label={t('search.showList')}
        onPress={() => setView('list')}
      />
    );

  return (
    <Screen
      fixed
      wide
      title={t('search.title')}
      actions={searchToggle}
      footer={selectedBakers.length > 0 && <BakerSelectionFooter />}
    >
      <Stack gap="sm" style={styles.controls}>
        <Row>
          <DeliverToButton deliverTo={deliverTo} />
          {!isWide && viewToggle}
        </Row>
        {nameInput !== null && (
          <TextField
            label={t('search.name')}
            value={nameInput}
            onChangeText={setNameInput}
            maxLength={bakerLimits.businessName}
            enterKeyHint="search"
            autoCorrect={false}
            autoFocus
          />
        )}
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.filterBar}
          contentContainerStyle={styles.filterBarContent}
        >
          <SortButton value={sort} onChange={setSort} />
          <DateFilterChip value={availableOn} onChange={setAvailableOn} />
          <CheckboxChips
            options={dietaryFlags}
            getLabel={getDietaryLabel}
            value={dietary}
            onChange={setDietary}
          />
        </ScrollView>
      </Stack>
      <BakerResults
        deliverTo={deliverTo}
        filters={{ businessName, dietary, sort, availableOn }}
        layout={isWide ? 'split' : view}
        listHeader={design && <SelectedDesignBanner design={design} />}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}

export function BakersScreen(): ReactNode {
  const [deliverTo, setDeliverTo] = useAtom(deliverToAtom);
  const design = useSelectedDesign();
  if (deliverTo) {
    // The key resets the filters when the selected design or its dietary flags change.
    const key = design && `${design.id}:${design.cake.dietary.join()}`;
    return <SearchScreen key={key} deliverTo={deliverTo} design={design} />;
  }
  return <DeliverToPrompt design={design} onSelect={setDeliverTo} />;
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  filterBar: { flexGrow: 0, marginHorizontal: -space.lg },
  filterBarContent: { gap: space.sm, paddingHorizontal: space.lg },
});
