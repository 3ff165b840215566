import { displayName, type RiderLink } from '@cake-market/contract';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactNode } from 'react';
import { ActionButton } from '../../ui/ActionButton';
import type { Confirmation } from '../../ui/confirm';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { SidePaneLayout } from '../../ui/SidePaneLayout';
import { useIsWide } from '../../ui/theme';
import { LinkCard } from './LinkCard';
import { LinkCodeCard } from './LinkCodeCard';
import { setRiderAway, useLinks } from './queries';
import { t } from './words';

function getAwayConfirmation(rider: RiderLink): Confirmation {
  return {
    title: t('link.markAway.title', { name: displayName(rider.name) }),
    body: t('link.markAway.body'),
    confirmLabel: t('link.markAway'),
  };
}

function AwayButton({ rider }: { rider: RiderLink }): ReactNode {
  return (
    <ActionButton
      small
      kind="secondary"
      label={t(rider.away ? 'link.markAvailable' : 'link.markAway')}
      needsConnection
      confirmation={rider.away ? undefined : getAwayConfirmation(rider)}
      action={() => setRiderAway({ userId: rider.id, away: !rider.away })}
    />
  );
}

export function RidersScreen(): ReactNode {
  const riders = useLinks();
  const isWide = useIsWide();
  const list = (
    <PagedList
      query={riders}
      header={isWide ? undefined : <LinkCodeCard />}
      renderItem={(rider) => (
        <LinkCard link={rider}>
          <AwayButton rider={rider} />
        </LinkCard>
      )}
      empty={
        <EmptyState icon={Bike} title={t('riders.empty.title')} body={t('riders.empty.body')} />
      }
    />
  );
  return (
    <Screen title={t('riders.title')} fixed wide>
      {isWide ? <SidePaneLayout pane={<LinkCodeCard />}>{list}</SidePaneLayout> : list}
    </Screen>
  );
}
