import { displayName, formatShortPlaceName, type OrderSummary } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon, type Glyph } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { AdvanceButton } from '../orders/AdvanceButton';
import { JobNotices, JobSummary } from './JobSummary';
import { useJob } from './queries';
import { t } from './words';

function StopRow({ icon, label, name }: { icon: Glyph; label: string; name: string }): ReactNode {
  return (
    <Row gap="md">
      <Icon glyph={icon} size={24} color="accent" />
      <Stack gap="none" grow>
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
      </Stack>
    </Row>
  );
}

function OpenJobNotices({ orderId }: { orderId: string }): ReactNode {
  const job = useJob(orderId).data;
  return job && <JobNotices job={job} />;
}

export function JobCard({ order }: { order: OrderSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card flush style={styles.card}>
      <Touchable
        style={styles.body}
        onPress={() => navigation.navigate('Job', { orderId: order.id })}
      >
        <JobSummary order={order} trailing={<Icon glyph={ChevronRight} color="outline" />} />
        <StopRow icon={Store} label={t('job.pickup')} name={displayName(order.baker.name)} />
        {order.localityName ? (
          <StopRow
            icon={MapPin}
            label={t('job.dropOff')}
            name={formatShortPlaceName(order.localityName)}
          />
        ) : null}
        {order.isOpen && <OpenJobNotices orderId={order.id} />}
      </Touchable>
      {order.transitions.length > 0 && (
        <View style={styles.footer}>
          <AdvanceButton order={order} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  body: { flexGrow: 1, gap: space.md, padding: space.lg },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
