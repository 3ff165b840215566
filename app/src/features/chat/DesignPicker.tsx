import { formatCakeSize, formatCakeTitle } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { CakePicture } from '../../ui/CakePicture';
import { Choice } from '../../ui/Choice';
import { Labelled } from '../../ui/Labelled';
import { Text } from '../../ui/Text';
import { MAX_FIXED_FONT_SCALE, radius, space } from '../../ui/theme';
import type { DesignView } from '../designs/designView';
import { t } from './words';

interface DesignPickerProps {
  designs: DesignView[];
  selectedId: string;
  onSelect: (designId: string) => void;
  onEndReached: () => void;
}

export function DesignPicker({
  designs,
  selectedId,
  onSelect,
  onEndReached,
}: DesignPickerProps): ReactNode {
  return (
    <Labelled label={t('share.design')}>
      <FlatList
        horizontal
        role="radiogroup"
        aria-label={t('share.design')}
        data={designs}
        keyExtractor={(design) => design.id}
        initialNumToRender={5}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.list}
        renderItem={({ item: design }) => (
          <Choice
            label={formatCakeTitle(design.cake)}
            selected={design.id === selectedId}
            onPress={() => onSelect(design.id)}
            style={styles.option}
          >
            <CakePicture design={design} size={124} />
            <Text
              variant="label"
              center
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              style={styles.title}
            >
              {formatCakeTitle(design.cake)}
            </Text>
            <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {formatCakeSize(design.cake)}
            </Text>
          </Choice>
        )}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.lg },
  list: { gap: space.sm, paddingHorizontal: space.lg },
  option: { width: 144, justifyContent: 'flex-start', padding: space.sm, borderRadius: radius.lg },
  title: { marginTop: space.xs },
});
