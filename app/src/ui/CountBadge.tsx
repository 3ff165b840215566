import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';
import { MAX_FIXED_FONT_SCALE, radius, useColors } from './theme';

/** Renders nothing if `count` is 0 or undefined. */
export function CountBadge({ count }: { count: number | undefined }): ReactNode {
  const colors = useColors();
  if (!count) return null;
  return (
    <Row justify="center" style={[styles.badge, { backgroundColor: colors.accent }]}>
      <Text
        variant="caption"
        color="onAccent"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 19, minHeight: 19, paddingHorizontal: 5, borderRadius: radius.round },
});
