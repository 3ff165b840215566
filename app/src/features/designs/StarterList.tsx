import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CakePicture } from '../../ui/CakePicture';
import { Section } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { listStarters } from './starters';
import { useStartDesign } from './useStartDesign';
import { t } from './words';

const PICTURE_SIZE = 132;
/** Fits every starter in the column, because a mouse cannot swipe. */
const WIDE_PICTURE_SIZE = 98;

/** Memoized, because its parent re-renders on every edit in the builder. */
export const StarterList = memo(function StarterList({ bakerId }: { bakerId?: string }): ReactNode {
  const startDesign = useStartDesign(bakerId);
  const pictureSize = useIsWide() ? WIDE_PICTURE_SIZE : PICTURE_SIZE;
  return (
    <Section title={t('starters.heading')}>
      <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.content}>
        {listStarters().map(({ label, cake }) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={() => startDesign({ cake })}
            style={[styles.item, { width: pictureSize }]}
          >
            <CakePicture design={{ cake, preview: null }} size={pictureSize} />
            <Text variant="label" center>
              {label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
});

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  content: { gap: space.md, paddingHorizontal: space.lg },
  item: { gap: space.sm, paddingBottom: space.sm, borderRadius: radius.md },
});
