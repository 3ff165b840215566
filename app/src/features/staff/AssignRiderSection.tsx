import { displayName, type Order, type RiderLink } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactNode } from 'react';
import { useOnline } from '../../platform/connection';
import { useAction } from '../../platform/mutations';
import { Button } from '../../ui/Button';
import { ChoiceRow } from '../../ui/Choice';
import { Section, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { HandlingNotesEditor } from './HandlingNotesEditor';
import { assignRider, useLinks } from './queries';
import { t } from './words';

function RiderPicker({ order, riders }: { order: Order; riders: RiderLink[] }): ReactNode {
  const isOnline = useOnline();
  const assignment = useAction(assignRider);
  const selectedId = assignment.isPending ? assignment.variables.riderId : order.rider?.id;

  function selectRider(riderId: string | null): void {
    if (!assignment.isPending) assignment.mutate({ orderId: order.id, riderId });
  }

  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('assign.title')}>
      {riders.map(({ id, name, away }) => (
        <ChoiceRow
          key={id}
          icon={Bike}
          label={displayName(name)}
          detail={away ? t('link.away') : undefined}
          selected={id === selectedId}
          disabled={away || !isOnline}
          onPress={() => selectRider(id)}
        />
      ))}
      {order.status !== 'picked_up' && (
        <ChoiceRow
          label={t('assign.nobody')}
          selected={!selectedId}
          disabled={!isOnline}
          onPress={() => selectRider(null)}
        />
      )}
    </Stack>
  );
}

function InviteRiderNotice(): ReactNode {
  const navigation = useNavigation();
  return (
    <Notice icon={Bike} text={t('assign.noRiders')}>
      <Button
        small
        kind="secondary"
        label={t('code.title')}
        onPress={() => navigation.navigate('Riders')}
      />
    </Notice>
  );
}

function RiderAssignment({ order }: { order: Order }): ReactNode {
  const links = useLinks();
  const hasRider = order.rider || links.hasNextPage || links.data?.some((link) => !link.away);
  if (links.data && !hasRider) return <InviteRiderNotice />;
  return (
    <>
      <Loaded query={links}>{(riders) => <RiderPicker order={order} riders={riders} />}</Loaded>
      {links.hasNextPage && (
        <Button
          kind="quiet"
          label={t('assign.showMore')}
          busy={links.isFetchingNextPage}
          onPress={links.fetchNextPage}
        />
      )}
      <HandlingNotesEditor orderId={order.id} />
    </>
  );
}

/** Renders nothing unless the viewer has the `assign` action. */
export function AssignRiderSection({ order }: { order: Order }): ReactNode {
  if (!order.actions.includes('assign')) return null;
  return (
    <Section title={t('assign.title')}>
      <RiderAssignment order={order} />
    </Section>
  );
}
