import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import type { ColorName, Space } from './theme';

interface IconLabelProps {
  icon: Glyph;
  label: string;
  color?: ColorName;
  gap?: Space;
  center?: boolean;
  numberOfLines?: number;
}

export function IconLabel({
  icon,
  label,
  color = 'muted',
  gap = 'xs',
  center,
  numberOfLines,
}: IconLabelProps): ReactNode {
  return (
    <Row gap={gap} justify={center ? 'center' : undefined} style={styles.row}>
      <Icon glyph={icon} size={16} color={color} />
      <Text variant="small" color={color} numberOfLines={numberOfLines}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { maxWidth: '100%' } });
