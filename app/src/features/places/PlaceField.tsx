import { formatShortPlaceName, type Place } from '@cake-market/contract';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useScrollToView } from '../../ui/FormScrollView';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { space } from '../../ui/theme';
import { PlaceMatches } from './PlaceMatches';
import { t } from './words';

const MIN_QUERY_LENGTH = 2;

interface PlaceFieldProps extends Pick<
  TextFieldProps,
  'label' | 'optional' | 'hint' | 'error' | 'ref'
> {
  value: Place | null;
  /** Called with null when the text is edited, and with a place when a match is selected. */
  onChange: (place: Place | null) => void;
}

export function PlaceField({ value, onChange, hint, ...fieldProps }: PlaceFieldProps): ReactNode {
  const containerRef = useRef<View>(null);
  const scrollToView = useScrollToView();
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
  // An optional field gets no validation error for text without a selected match.
  const searchHint = fieldProps.optional ? t('search.selectMatch') : undefined;
  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <TextField
        {...fieldProps}
        value={query ?? formatShortPlaceName(value?.name ?? '')}
        onChangeText={changeQuery}
        placeholder={t('search.placeholder')}

        hint={isSearching ? searchHint : hint}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        selectTextOnFocus={value !== null}
      />
      {isSearching && (
        // Scrolls the field to the top, so that the keyboard doesn't cover the matches.
        <View onLayout={() => scrollToView(containerRef.current)}>
          <PlaceMatches query={trimmedQuery} onSelect={selectPlace} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: space.sm } });
