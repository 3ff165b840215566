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

export function JobsScreen(): ReactNode {
  const orders = useOrders({ open: true });
  const bakers = useLinks();
  const columnCount = useColumnCount();

  // Outside the list, which does not scroll a focused input above the keyboard.
  if (bakers.data?.length === 0 && orders.data?.length === 0) {
    return (
      <Screen title={t('jobs.title')} wide>
        <JoinBakerPrompt />
      </Screen>
    );
  }

  return (
    <Screen title={t('jobs.title')} fixed wide>
      <PagedList
        columnCount={columnCount}
        query={orders}
        renderItem={(order) => <JobCard order={order} />}
        empty={
          <Loaded query={bakers}>
            {() => (
              <EmptyState icon={Bike} title={t('jobs.empty.title')} body={t('jobs.empty.body')} />
            )}
          </Loaded>
        }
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
