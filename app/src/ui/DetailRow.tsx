import type { ReactNode } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import { Stack } from './layout';
import { Text } from './Text';
import { space, useIsLargeText } from './theme';

interface DetailRowProps {
  label: string;
  value: ReactNode;
  /** Starts the values of adjacent rows in one column. Without it, `value` is right-aligned. */
  labelWidth?: DimensionValue;
}

/** Renders nothing for an empty `value`. */
export function DetailRow({ label, value, labelWidth }: DetailRowProps): ReactNode {
  const isRow = !useIsLargeText();
  if (!value) return null;
  return (
    <Stack gap="none" style={isRow && styles.row}>
      <Text variant="small" color="muted" style={isRow && { width: labelWidth }}>
        {label}
      </Text>
      <Stack gap="xs" grow={isRow}>
        {typeof value === 'string' ? (
          <Text variant="label" selectable style={isRow && !labelWidth && styles.rightAligned}>
            {value}
          </Text>
        ) : (
          value
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: space.md },
  rightAligned: { textAlign: 'right' },
});
