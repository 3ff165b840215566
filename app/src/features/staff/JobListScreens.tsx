import Bike from 'lucide-react-native/icons/bike';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { useIsWide } from '../../ui/theme';
import { useOrders } from '../orders/queries';
import { JobCard } from './JobCard';
import { JoinBakerPrompt } from './JoinBakerForm';
import { useLinks } from './queries';
import { t } from './words';

const useColumnCount = (): number => (useIsWide() ? 2 : 1);

function JobsEmptyState(): ReactNode {
  const links = useLinks();
  return (
    <Loaded query={links}>
      {(bakers) =>
        bakers.length ? (
          <EmptyState icon={Bike} title={t('jobs.empty.title')} body={t('jobs.empty.body')} />
        ) : (
          <JoinBakerPrompt />
        )
      }
    </Loaded>
  );
}

export function JobsScreen(): ReactNode {
  const orders = useOrders({ open: true });
  return (
    <Screen title={t('jobs.title')} fixed wide>
      <PagedList
        columnCount={useColumnCount()}
        query={orders}
        renderItem={(order) => <JobCard order={order} />}
        empty={<JobsEmptyState />}
      />
    </Screen>
  );
}

export function HistoryScreen(): ReactNode {
  const orders = useOrders({ open: false });
  return (
    <Screen title={t('history.title')} fixed wide>
      <PagedList
        columnCount={useColumnCount()}
        query={orders}
        renderItem={(order) => <JobCard order={order} />}
        empty={
          <EmptyState
            icon={PackageCheck}
            title={t('history.empty.title')}
            body={t('history.empty.body')}
          />
        }
      />
    </Screen>
  );
}
