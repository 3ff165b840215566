import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { MAX_FIXED_FONT_SCALE, radius, space, tones, useColors, type Tone } from './theme';

export function Tag({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}): ReactNode {
  const colors = useColors();
  const { ink, ground } = tones[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[ground] }]}>
      {icon && <Icon glyph={icon} size={13} color={ink} />}
      <Text variant="caption" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

/** A count of unread things. Nothing at zero. */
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
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radius.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
  },
  badge: { minWidth: 19, minHeight: 19, paddingHorizontal: 5, borderRadius: radius.round },
});
