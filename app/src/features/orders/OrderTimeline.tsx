import { formatDay, formatTime, type Instant, type Order } from '@cake-market/contract';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { ChangeSummary } from './changes/ChangeSummary';
import { getTimelineSteps, type TimelineStep } from './timelineSteps';
import { t } from './words';

function StepMarker({ step }: { step: TimelineStep }): ReactNode {
  const styles = useStyles();
  if (!step.at) return <View style={[styles.marker, styles.futureMarker]} />;
  const statusGlyph = step.isAborted ? X : Check;
  return (
    <View style={[styles.marker, step.isAborted ? styles.aborted : styles.completed]}>
      <Icon glyph={step.change ? Pencil : statusGlyph} size={14} color="onAccent" />
    </View>
  );
}

/** Can wrap between the day and the time, but never inside either. */
function Timestamp({ at }: { at: Instant }): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap gap="none" style={styles.timestamp}>
      <Text variant="small" color="muted" numberOfLines={1}>{`${formatDay(at)},\u00a0`}</Text>
      <Text variant="small" color="muted" numberOfLines={1}>
        {formatTime(at)}
      </Text>
    </Row>
  );
}

interface StepRowProps {
  step: TimelineStep;
  next?: TimelineStep;
  isCurrent: boolean;
}

function StepRow({ step, next, isCurrent }: StepRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row role="listitem" align="stretch" gap="md">
      <Stack gap="none" align="center">
        <StepMarker step={step} />
        {next && <View style={[styles.connector, next.at && styles.completed]} />}
      </Stack>
      <Stack gap="xs" grow style={next && styles.spaced}>
        <Row wrap align="baseline" justify="space-between" style={styles.title}>
          <Text variant={isCurrent ? 'strong' : 'body'} color={step.at ? 'text' : 'muted'}>
            {step.label}
          </Text>
          {step.at && <Timestamp at={step.at} />}
        </Row>
        {step.change && <ChangeSummary change={step.change} />}
      </Stack>
    </Row>
  );
}

export function OrderTimeline({ order }: { order: Order }): ReactNode {
  const steps = getTimelineSteps(order);
  const currentStep = steps.filter((step) => step.at && !step.change).at(-1);
  return (
    <View role="list" aria-label={t('timeline')}>
      {steps.map((step, index) => (
        <StepRow
          key={step.key}
          step={step}
          isCurrent={step === currentStep}
          next={steps[index + 1]}
        />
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
  title: { rowGap: 0 },
  timestamp: { maxWidth: '100%' },
  spaced: { paddingBottom: space.lg },
}));
