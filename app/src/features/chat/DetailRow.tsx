import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** A line of a design or quote card. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row align="flex-start" gap="md">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="label" grow style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { textAlign: 'right' } });
