import type { Earnings, EarningsEntry } from '@cake-market/contract';
import Download from 'lucide-react-native/icons/download';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import type { PagedQuery } from '../../platform/queries';
import { ActionButton } from '../../ui/ActionButton';
import { EmptyState } from '../../ui/EmptyState';
import { Section, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { SidePaneLayout } from '../../ui/SidePaneLayout';
import { useIsWide } from '../../ui/theme';
import { BalanceCard } from './BalanceCard';
import { DestinationCard } from './DestinationCard';
import { EntryCard } from './EntryCard';
import { MonthlyChart } from './MonthlyChart';
import { exportStatement, useEarnings, useEarningsEntries } from './queries';
import { t } from './words';

function ActivityHeading(): ReactNode {
  return (
    <Section
      title={t('activity.title')}
      action={
        <ActionButton
          small
          needsConnection
          kind="secondary"
          icon={Download}
          label={t('statement')}
          action={exportStatement}
        />
      }
    />
  );
}

interface EarningsContentProps {
  earnings: Earnings;
  entriesQuery: PagedQuery<EarningsEntry>;
}

function EarningsContent({ earnings, entriesQuery }: EarningsContentProps): ReactNode {
  const isWide = useIsWide();
  const summary = (
    <>
      <BalanceCard earnings={earnings} />
      <DestinationCard earnings={earnings} />
      <MonthlyChart months={earnings.months} />
    </>
  );
  const list = (
    <PagedList
      query={entriesQuery}
      header={
        <Stack gap="xl">
          {!isWide && summary}
          <ActivityHeading />
        </Stack>
      }
      renderItem={(entry) => <EntryCard entry={entry} />}
      empty={
        <EmptyState
          icon={Wallet}
          title={t('activity.empty.title')}
          body={t('activity.empty.body')}
        />
      }
    />
  );
  return isWide ? <SidePaneLayout pane={summary}>{list}</SidePaneLayout> : list;
}

export function EarningsScreen(): ReactNode {
  const earningsQuery = useEarnings();
  const entriesQuery = useEarningsEntries();
  return (
    <Screen title={t('title')} fixed wide>
      <Loaded query={earningsQuery}>
        {(earnings) => <EarningsContent earnings={earnings} entriesQuery={entriesQuery} />}
      </Loaded>
    </Screen>
  );
}
