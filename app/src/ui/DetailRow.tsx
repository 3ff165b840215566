import type { ReactNode } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import { Row, Stack } from './layout';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: ReactNode;
  /** Starts the values of adjacent rows in one column. Without it, `value` is right-aligned. */
  labelWidth?: DimensionValue;
}

/** Renders nothing for an empty `value`. */
export function DetailRow({ label, value, labelWidth }: DetailRowProps): ReactNode {
  if (!value) return null;
  return (
    <Row align="flex-start" gap="md">
      <Text variant="small" color="muted" style={{ width: labelWidth }}>
        {label}
      </Text>
      <Stack gap="xs" grow>
        {typeof value === 'string' ? (
          <Text variant="label" selectable style={!labelWidth && styles.rightAligned}>
            {value}
          </Text>
        ) : (
          value
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ rightAligned: { textAlign: 'right' } });
