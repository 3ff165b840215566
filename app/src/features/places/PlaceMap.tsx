import type { ReactNode } from 'react';
import { MapCanvas } from './MapCanvas';
import type { MapCanvasProps } from './mapTypes';
import { fitViewport } from './viewport';

interface PlaceMapProps extends Pick<MapCanvasProps, 'markers' | 'onMarkerPress'> {
  height?: number;
}

export function PlaceMap({ markers, onMarkerPress, height = 220 }: PlaceMapProps): ReactNode {
  return (
    <MapCanvas
      markers={markers}
      viewport={fitViewport(markers)}
      height={height}
      onMarkerPress={onMarkerPress}
    />
  );
}
