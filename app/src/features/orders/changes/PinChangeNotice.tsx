import { getDistanceKm, type OrderChange, type Point } from '@cake-market/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useUser } from '../../../platform/currentUser';
import { Loaded } from '../../../ui/Loaded';
import { Notice } from '../../../ui/Notice';
import { useBakery } from '../../bakers/queries';
import { formatDistance } from '../../places/formatDistance';
import { t } from './words';

function BakeryDistanceNotice({ oldPin, newPin }: { oldPin: Point; newPin: Point }): ReactNode {
  const query = useBakery();
  return (
    <Loaded query={query}>
      {({ locality, radiusKm }) => {
        const newDistanceKm = getDistanceKm(locality, newPin);
        const isOutOfRange = newDistanceKm > radiusKm;
        return (
          <Notice
            icon={MapPin}
            tone={isOutOfRange ? 'warning' : 'neutral'}
            title={t('distance.new', { distance: formatDistance(newDistanceKm) })}
            text={t(isOutOfRange ? 'distance.outOfRange' : 'distance.old', {
              distance: formatDistance(getDistanceKm(locality, oldPin)),
              radius: radiusKm,
            })}
          />
        );
      }}
    </Loaded>
  );
}

/** The pin can move while the address text stays the same, so its change is shown separately. */
export function PinChangeNotice({ change }: { change: OrderChange }): ReactNode {
  const isBaker = useUser().role === 'baker';
  const oldPin = change.oldValues.address?.locality;
  const newPin = change.newValues.address?.locality;
  if (!oldPin || !newPin) return null;
  if (isBaker) return <BakeryDistanceNotice oldPin={oldPin} newPin={newPin} />;

  const offsetKm = getDistanceKm(oldPin, newPin);
  if (offsetKm === 0) return null;
  return (
    <Notice icon={MapPin} text={t('distance.pinMoved', { distance: formatDistance(offsetKm) })} />
  );
}
