import { roundCoordinates, type Place } from '@cake-market/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useState, type ReactNode } from 'react';
import { useIsOnScreen } from '../../../platform/useIsOnScreen';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { PlaceField } from '../../places/PlaceField';
import { useDeviceLocation } from '../../places/useDeviceLocation';
import { t } from '../words';

function LocateButton({ busy, onPress }: { busy?: boolean; onPress: () => void }): ReactNode {
  const label = t(busy ? 'location.loading' : 'deliverTo.useLocation');
  return <Button kind="secondary" icon={LocateFixed} label={label} busy={busy} onPress={onPress} />;
}

/** Requests location permission on mount. */
function LocationRequest({ onSelect }: { onSelect: (place: Place) => void }): ReactNode {
  const { status, place, requestLocation } = useDeviceLocation();
  useEffect(() => {
    if (place) onSelect(roundCoordinates(place));
  }, [place, onSelect]);
  return (
    <>
      {(status === 'denied' || status === 'unavailable') && (
        <Notice text={t(`location.${status}`)} />
      )}
      <LocateButton busy={status === 'loading'} onPress={requestLocation} />
    </>
  );
}

interface DeliverToFormProps {
  locateOnMount?: boolean;
  /** Must unmount the form. */
  onSelect: (place: Place) => void;
}

export function DeliverToForm({ locateOnMount = false, onSelect }: DeliverToFormProps): ReactNode {
  const [isLocating, setIsLocating] = useState(false);
  // A link mounts this tab below its screen, where a permission prompt would have no context.
  const isOnScreen = useIsOnScreen();
  if (locateOnMount && isOnScreen && !isLocating) setIsLocating(true);
  return (
    <Stack gap="lg">
      <PlaceField
        label={t('deliverTo.address')}
        value={null}
        onChange={(place) => place && onSelect(place)}
      />
      {isLocating ? (
        <LocationRequest onSelect={onSelect} />
      ) : (
        <LocateButton onPress={() => setIsLocating(true)} />
      )}
    </Stack>
  );
}
