import { formatMoment, type Order } from '@cake-market/contract';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { getTimelineSteps, type TimelineStep } from './timelineSteps';
import { t } from './words';

function StepMarker({ step }: { step: TimelineStep }): ReactNode {
  const styles = useStyles();
  if (!step.at) return <View style={[styles.marker, styles.futureMarker]} />;
  const isAborted = step.status === 'cancelled' || step.status === 'refunded';
  return (
    <View style={[styles.marker, isAborted ? styles.aborted : styles.completed]}>
      <Icon glyph={isAborted ? X : Check} size={14} color="onAccent" />
    </View>
  );
}

function StepRow({ step, next }: { step: TimelineStep; next?: TimelineStep }): ReactNode {
  const styles = useStyles();
  const isCurrent = Boolean(step.at) && !next?.at;
  return (
    <Row role="listitem" align="stretch" gap="md">
      <Stack gap="none" align="center">
        <StepMarker step={step} />
        {next && <View style={[styles.connector, next.at && styles.completed]} />}
      </Stack>
      <Row grow wrap align="baseline" justify="space-between" style={next && styles.spaced}>
        <Text variant={isCurrent ? 'strong' : 'body'} color={step.at ? 'text' : 'muted'}>
          {t(`timeline.${step.status}`)}
        </Text>
        {step.at && (
          <Text variant="small" color="muted">
            {formatMoment(step.at)}
          </Text>
        )}
      </Row>
    </Row>
  );
}

export function OrderTimeline({ order }: { order: Order }): ReactNode {
  const steps = getTimelineSteps(order);
  return (
    <View role="list" aria-label={t('timeline')}>
      {steps.map((step, index) => (
        <StepRow key={step.status} step={step} next={steps[index + 1]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  futureMarker: { borderWidth: 2, borderColor: colors.border },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  completed: { backgroundColor: colors.accent },
  aborted: { backgroundColor: colors.muted },
  spaced: { paddingBottom: space.lg },
}));
