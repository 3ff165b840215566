import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Row, Stack } from './layout';
import { space } from './theme';

const PANE_WIDTH = 420;

/** For a `fixed` screen on a laptop: `pane` scrolls on the left, and `children` fill the rest. */
export function SidePaneLayout({
  pane,
  children,
}: PropsWithChildren<{ pane: ReactNode }>): ReactNode {
  return (
    <Row grow gap="none" align="stretch">
      <ScrollView style={styles.pane} contentContainerStyle={styles.paneContent}>
        {pane}
      </ScrollView>
      <Stack grow>{children}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  pane: { flexGrow: 0, width: PANE_WIDTH },
  paneContent: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
});
