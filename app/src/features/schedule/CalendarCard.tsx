import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type CalendarProps } from '../../ui/Calendar';
import { Card } from '../../ui/Card';
import { space } from '../../ui/theme';

export function CalendarCard(props: CalendarProps): ReactNode {
  return (
    <Card flush style={styles.card}>
      <Calendar {...props} />
    </Card>
  );
}

// The default card padding would make a day narrower than 44 points on a 360-point screen.
const styles = StyleSheet.create({ card: { padding: space.sm } });
