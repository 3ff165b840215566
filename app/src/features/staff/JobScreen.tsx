import { isRefusal } from '@cake-market/contract';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../platform/routes';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Columns, Section } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Picture } from '../../ui/Picture';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';
import { AdvanceButton } from '../orders/AdvanceButton';
import { OrderPhotoButton } from '../orders/OrderPhotoButton';
import { OrderTimeline } from '../orders/OrderTimeline';
import { JobMap, JobStopCards } from './JobRoute';
import { JobNotices, JobSummary } from './JobSummary';
import { useJob, type Job } from './queries';
import { ReportFailureButton } from './ReportFailureButton';
import { t } from './words';

function JobDetails({ job }: { job: Job }): ReactNode {
  const overview = (
    <>
      <JobSummary order={job} />
      <JobNotices job={job} />
      {job.deliveryPhoto && (
        <Picture image={job.deliveryPhoto} description={t('job.photo')} full style={styles.photo} />
      )}
      <JobMap job={job} />
    </>
  );
  const steps = (
    <>
      <JobStopCards job={job} />
      {job.transitions.length > 0 && <ReportFailureButton orderId={job.id} />}
      <Card>
        <Section title={t('job.progress')}>
          <OrderTimeline order={job} />
        </Section>
      </Card>
    </>
  );
  return <Columns gap="md" start={overview} end={steps} />;
}

function renderFooter(job: Job): ReactNode {
  if (job.transitions.length) return <AdvanceButton order={job} />;
  if (job.isOpen) return <Text center>{t('job.notReady')}</Text>;
  return job.actions.includes('add_photo') && <OrderPhotoButton order={job} />;
}

export function JobScreen({ route }: ScreenProps<'Job'>): ReactNode {
  const query = useJob(route.params.orderId);
  if (isRefusal(query.error, 'not_found')) {
    return (
      <Screen wide title={t('job.title')}>
        <EmptyState icon={Bike} title={t('job.unassigned.title')} body={t('job.unassigned.body')} />
      </Screen>
    );
  }
  return (
    <Screen wide title={t('job.title')} footer={query.data && renderFooter(query.data)}>
      <Loaded query={query}>{(job) => <JobDetails job={job} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', maxWidth: 420, aspectRatio: 4 / 3, borderRadius: radius.lg },
});
