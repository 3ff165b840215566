import type { Point } from '@cake-market/contract';
import { useState, type ReactNode } from 'react';
import { MapCanvas } from './MapCanvas';
import { fitViewport } from './viewport';
import { t } from './words';

const MAP_HEIGHT = 220;

function isSamePoint(first: Point, second: Point | null): boolean {
  return first.lat === second?.lat && first.lon === second.lon;
}

interface PinPickerProps {
  value: Point;
  onChange: (point: Point) => void;
}

export function PinPicker({ value, onChange }: PinPickerProps): ReactNode {
  // Recentres when the parent sets `value`, but not when the user moves the pin.
  const [center, setCenter] = useState(value);
  const [pickedPoint, setPickedPoint] = useState<Point | null>(null);
  if (!isSamePoint(value, pickedPoint) && !isSamePoint(value, center)) setCenter(value);

  function movePin(point: Point): void {
    setPickedPoint(point);
    onChange(point);
  }

  const { lat, lon } = value;
  return (
    <MapCanvas
      markers={[{ id: 'pin', kind: 'destination', label: t('pin.label'), lat, lon }]}
      viewport={fitViewport([center])}
      height={MAP_HEIGHT}
      caption={t('pin.hint')}
      onMarkerMove={movePin}
    />
  );
}
