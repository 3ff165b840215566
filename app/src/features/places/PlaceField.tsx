import type { Place } from '@cake-market/contract';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Stack } from '../../ui/layout';
import { TextField } from '../../ui/TextField';
import { PlaceMatches } from './PlaceMatches';
import { t } from './words';

const MIN_QUERY_LENGTH = 2;

interface PlaceFieldProps {
  label: string;
  value: Place | null;
  /** Called with null when the text is edited, and with a place when a match is selected. */
  onChange: (place: Place | null) => void;
  error?: string;
  hint?: string;
}

export function PlaceField({ label, value, onChange, error, hint }: PlaceFieldProps): ReactNode {
  // Null while the field displays `value`.
  const [query, setQuery] = useState<string | null>(null);
  const [previousName, setPreviousName] = useState(value?.name);
  if (value?.name !== previousName) {
    setPreviousName(value?.name);
    if (value) setQuery(null);
  }

  function changeQuery(text: string): void {
    setQuery(text);
    if (value) onChange(null);
  }

  function selectPlace(place: Place): void {
    setQuery(null);
    Keyboard.dismiss();
    onChange(place);
  }

  const trimmedQuery = query?.trim() ?? '';
  const isSearching = trimmedQuery.length >= MIN_QUERY_LENGTH;
  return (
    <Stack gap="sm">
      <TextField
        label={label}
        value={query ?? value?.name ?? ''}
        onChangeText={changeQuery}
        placeholder={t('search.placeholder')}
        error={error}
        hint={isSearching ? undefined : hint}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        selectTextOnFocus
      />
      {isSearching && <PlaceMatches query={trimmedQuery} onSelect={selectPlace} />}
    </Stack>
  );
}
