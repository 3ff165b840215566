import {
  displayName,
  formatPhone,
  RIDER_GRACE_PERIOD,
  type Address,
  type Point,
} from '@cake-market/contract';
import Gift from 'lucide-react-native/icons/gift';
import type { PropsWithChildren, ReactNode } from 'react';
import { useNow } from '../../platform/useNow';
import { ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Section, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { AddressText } from '../orders/AddressText';
import { CallButton } from '../orders/CallButton';
import { DirectionsButton } from '../places/DirectionsButton';
import type { MapMarker } from '../places/mapTypes';
import { PlaceMap } from '../places/PlaceMap';
import type { Job } from './queries';
import { t } from './words';

interface StopCardProps {
  title: string;
  point: Point;
  phone: string | null;
}

function StopCard({ title, point, phone, children }: PropsWithChildren<StopCardProps>): ReactNode {
  return (
    <Card>
      <Section title={title}>
        {children}
        {phone ? (
          <Text variant="strong" selectable>
            {formatPhone(phone)}
          </Text>
        ) : null}
        <ButtonRow role="group" aria-label={title}>
          {phone ? <CallButton phone={phone} /> : null}
          <DirectionsButton label={t('job.navigate')} destination={point} />
        </ButtonRow>
      </Section>
    </Card>
  );
}

function DropOffCard({ job, address }: { job: Job; address: Address }): ReactNode {
  return (
    <StopCard title={t('job.dropOff')} point={address.locality} phone={address.recipientPhone}>
      <AddressText address={address} />
      {address.isSurprise && (
        <Notice
          tone="accent"
          icon={Gift}
          title={t('job.surprise.title')}
          text={t('job.surprise.body', { name: displayName(job.customer.name) })}
        />
      )}
    </StopCard>
  );
}

interface JobStops {
  pickup: NonNullable<Job['pickup']>;
  address: Address;
}

/** Returns null once the rider may no longer see the stops. */
function useJobStops({ pickup, address, closedAt }: Job): JobStops | null {
  const now = useNow();
  // The server applies the same deadline, but an offline device never receives its response.
  const isAccessExpired = closedAt !== null && now >= Date.parse(closedAt) + RIDER_GRACE_PERIOD;
  return pickup && address && !isAccessExpired ? { pickup, address } : null;
}

export function JobMap({ job }: { job: Job }): ReactNode {
  const stops = useJobStops(job);
  const isWide = useIsWide();
  if (!stops) return null;
  const markers: MapMarker[] = [
    { ...stops.pickup, id: 'pickup', kind: 'baker', label: t('job.pickup') },
    { ...stops.address.locality, id: 'dropOff', kind: 'destination', label: t('job.dropOff') },
  ];
  return <PlaceMap markers={markers} height={isWide ? 420 : 180} />;
}

/** The next stop comes first. */
export function JobStopCards({ job }: { job: Job }): ReactNode {
  const stops = useJobStops(job);
  if (!stops) return <Notice text={t('job.detailsRemoved')} />;
  const { pickup, address } = stops;
  const isPickedUp = job.status === 'picked_up' || job.status === 'delivered';
  const dropOffCard = <DropOffCard job={job} address={address} />;
  return (
    <>
      {isPickedUp && dropOffCard}
      <StopCard title={t('job.pickup')} point={pickup} phone={job.bakerPhone}>
        <Stack gap="none">
          <Text variant="strong">{displayName(job.baker.name)}</Text>
          <Text>{pickup.address}</Text>
        </Stack>
      </StopCard>
      {!isPickedUp && dropOffCard}
    </>
  );
}
