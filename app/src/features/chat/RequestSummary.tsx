import {
  formatCakeServings,
  formatCakeSize,
  formatCakeTitle,
  formatRupees,
  formatShortPlaceName,
  formatWindow,
  getDistanceKm,
  type DesignCopy,
  type Place,
} from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { CakePicture } from '../../ui/CakePicture';
import { DetailRow } from '../../ui/DetailRow';
import { Stack } from '../../ui/layout';
import { PictureRow } from '../../ui/PictureRow';
import { Text } from '../../ui/Text';
import { useBakery } from '../bakers/queries';
import { DietaryTags } from '../designs/DietaryTags';
import { PreviewDisclaimer } from '../designs/PreviewDisclaimer';
import { formatDistance } from '../places/formatDistance';
import { t } from './words';

function DistanceRow({ locality }: { locality: Place }): ReactNode {
  const { data: bakery } = useBakery();
  if (!bakery) return null;
  const distanceKm = getDistanceKm(bakery.locality, locality);
  const distance = formatDistance(distanceKm);
  const value = distanceKm > bakery.radiusKm ? t('request.outOfRange', { distance }) : distance;
  return <DetailRow label={t('request.distance')} value={value} />;
}

interface RequestSummaryProps {
  design: Pick<DesignCopy, 'cake' | 'preview'>;
  request: {
    requestedDeliveryAt?: string | null;
    requestedLocality?: Place | null;
    budgetMinor?: number | null;
  };
}

export function RequestSummary({ design, request }: RequestSummaryProps): ReactNode {
  const { role } = useUser();
  const { requestedDeliveryAt, requestedLocality, budgetMinor } = request;
  return (
    <Stack gap="sm">
      <PictureRow picture={<CakePicture design={design} size={104} />}>
        <Text variant="heading">{formatCakeTitle(design.cake)}</Text>
        <Text variant="small" color="muted">
          {formatCakeSize(design.cake)}
        </Text>
        <Text variant="small" color="muted">
          {formatCakeServings(design.cake)}
        </Text>
      </PictureRow>
      {design.preview && <PreviewDisclaimer />}
      <DietaryTags cake={design.cake} />
      {requestedDeliveryAt ? (
        <DetailRow label={t('request.when')} value={formatWindow(requestedDeliveryAt)} />
      ) : null}
      {requestedLocality && (
        <DetailRow
          label={t('request.where')}
          value={formatShortPlaceName(requestedLocality.name)}
        />
      )}
      {requestedLocality && role === 'baker' && <DistanceRow locality={requestedLocality} />}
      {budgetMinor ? (
        <DetailRow label={t('request.budget')} value={formatRupees(budgetMinor)} />
      ) : null}
    </Stack>
  );
}
