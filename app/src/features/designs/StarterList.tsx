import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { CakePicture } from '../../ui/CakePicture';
import { Row, Section } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MAX_FIXED_FONT_SCALE, radius, space, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { listStarters } from './starters';
import { useStartDesign } from './useStartDesign';
import { t } from './words';

const PICTURE_SIZE = 132;

/** Memoized, so that a change to the list of designs does not redraw these sketches. */
export const StarterList = memo(function StarterList({ bakerId }: { bakerId?: string }): ReactNode {
  const startDesign = useStartDesign(bakerId);
  const isWide = useIsWide();
  const { fontScale } = useWindowDimensions();
  // A mouse cannot swipe, so a laptop fits every starter in one row.
  const pictureSize = isWide ? undefined : PICTURE_SIZE * Math.min(fontScale, MAX_FIXED_FONT_SCALE);
  const tiles = listStarters().map(({ label, cake }) => (
    <Touchable
      key={label}
      aria-label={label}
      onPress={() => startDesign({ cake })}
      style={[styles.item, isWide ? styles.wideItem : { width: pictureSize }]}
    >
      <CakePicture design={{ cake, preview: null }} size={pictureSize} />
      <Text variant="label" center>
        {label}
      </Text>
    </Touchable>
  ));
  return (
    <Section title={t('starters.heading')}>
      {isWide ? (
        <Row gap="md" align="flex-start">
          {tiles}
        </Row>
      ) : (
        <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.content}>
          {tiles}
        </ScrollView>
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  content: { gap: space.md, paddingHorizontal: space.lg },
  item: { gap: space.sm, paddingBottom: space.sm, borderRadius: radius.md },
  wideItem: { flex: 1, borderRadius: radius.lg },
});
