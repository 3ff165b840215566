import { displayName, type RiderLink } from '@cake-market/contract';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactNode } from 'react';
import { useAction } from '../../platform/queries';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { LinkCard } from './LinkCard';
import { LinkCodeCard } from './LinkCodeCard';
import { setRiderAway, useLinks } from './queries';
import { t } from './words';

function confirmAway(rider: RiderLink): Promise<boolean> {
  return confirm({
    title: t('link.markAway.title', { name: displayName(rider.name) }),
    body: t('link.markAway.body'),
    confirmLabel: t('link.markAway'),
  });
}

function AwayButton({ rider }: { rider: RiderLink }): ReactNode {
  const update = useAction(setRiderAway);

  async function toggleAway(): Promise<void> {
    const away = !rider.away;
    if (away && !(await confirmAway(rider))) return;
    update.mutate({ userId: rider.id, away });
  }

  return (
    <Button
      small
      grow
      kind="secondary"
      label={t(rider.away ? 'link.markAvailable' : 'link.markAway')}
      needsConnection
      busy={update.isPending}
      onPress={toggleAway}
    />
  );
}

export function RidersScreen(): ReactNode {
  const riders = useLinks();
  return (
    <Screen title={t('riders.title')} fixed>
      <PagedList
        query={riders}
        header={<LinkCodeCard />}
        renderItem={(rider) => (
          <LinkCard link={rider}>
            <AwayButton rider={rider} />
          </LinkCard>
        )}
        empty={
          <EmptyState icon={Bike} title={t('riders.empty.title')} body={t('riders.empty.body')} />
        }
      />
    </Screen>
  );
}
