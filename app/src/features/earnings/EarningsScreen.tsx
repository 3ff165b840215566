import type { Earnings } from '@cake-market/contract';
import Download from 'lucide-react-native/icons/download';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { ActionButton } from '../../ui/ActionButton';
import { EmptyState } from '../../ui/EmptyState';
import { Section, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { BalanceCard } from './BalanceCard';
import { DestinationCard } from './DestinationCard';
import { EntryCard } from './EntryCard';
import { MonthlyChart } from './MonthlyChart';
import { exportStatement, useEarnings, useEarningsEntries } from './queries';
import { t } from './words';

function EarningsHeader({ earnings }: { earnings: Earnings }): ReactNode {
  return (
    <Stack gap="xl">
      <BalanceCard earnings={earnings} />
      <DestinationCard earnings={earnings} />
      <MonthlyChart months={earnings.months} />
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
    </Stack>
  );
}

export function EarningsScreen(): ReactNode {
  const earningsQuery = useEarnings();
  const entriesQuery = useEarningsEntries();
  return (
    <Screen title={t('title')} fixed>
      <Loaded query={earningsQuery}>
        {(earnings) => (
          <PagedList
            query={entriesQuery}
            header={<EarningsHeader earnings={earnings} />}
            renderItem={(entry) => <EntryCard entry={entry} />}
            empty={
              <EmptyState
                icon={Wallet}
                title={t('activity.empty.title')}
                body={t('activity.empty.body')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
