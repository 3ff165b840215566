import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Row, Stack } from './layout';
import { radius, themedStyles } from './theme';
import { t } from './words';

const ROW_OPACITIES = [1, 0.7, 0.4];

/** Outlines of cards, shown until a list's first page loads. */
export function ListSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')}>
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          <Row gap="md">
            <View style={styles.picture} />
            <Stack grow>
              <View style={[styles.line, { width: '70%' }]} />
              <View style={[styles.line, { width: '45%' }]} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  picture: { width: 72, height: 72, borderRadius: radius.md, backgroundColor: colors.sunken },
  line: { height: 14, borderRadius: radius.round, backgroundColor: colors.sunken },
}));
