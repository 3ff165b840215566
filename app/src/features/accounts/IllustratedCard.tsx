import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { pageWidth, space } from '../../ui/theme';
import { WelcomeIllustration } from './WelcomeIllustration';

const ILLUSTRATION_WIDTH_RATIO = 0.34;
const MAX_ILLUSTRATION_SIZE = 500;

/** A short form beside the welcome illustration, for a wide screen that has no other content. */
export function IllustratedCard({ children }: PropsWithChildren): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <Row gap="xxl" align="flex-start" style={styles.row}>
      <Card style={styles.card}>{children}</Card>
      <WelcomeIllustration
        size={Math.min(width * ILLUSTRATION_WIDTH_RATIO, MAX_ILLUSTRATION_SIZE)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: pageWidth.wide, justifyContent: 'space-between' },
  card: { flex: 1, maxWidth: 560, gap: space.lg, padding: space.xl },
});
