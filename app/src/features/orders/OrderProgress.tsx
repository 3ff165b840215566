import type { OrderSummary } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, themedStyles, useIsWide } from '../../ui/theme';
import type { DisplayStatus } from './displayStatus';
import { t } from './words';

const deliveryStages: DisplayStatus[] = ['confirmed', 'baking', 'ready', 'picked_up', 'delivered'];
const collectionStages: DisplayStatus[] = ['confirmed', 'baking', 'ready', 'collected'];

/** One segment per stage. Hidden from screen readers, because the status tag names the stage. */
export function OrderProgress({ order }: { order: OrderSummary }): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const stages = order.isCollection ? collectionStages : deliveryStages;
  const currentIndex = stages.indexOf(order.status);
  return (
    <Row aria-hidden gap="xs" align="flex-start">
      {stages.map((stage, index) => (
        <Stack key={stage} gap="sm" grow>
          <View style={[styles.segment, index <= currentIndex && styles.reached]} />
          {isWide && (
            <Text variant="caption" color={index === currentIndex ? 'accent' : 'muted'} center>
              {t(`status.${stage}`)}
            </Text>
          )}
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  segment: { height: 5, borderRadius: radius.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
}));
