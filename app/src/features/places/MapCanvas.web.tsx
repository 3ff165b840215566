import { useEffect, useState, type ReactNode } from 'react';
import { useOnline } from '../../platform/connection';
import { useSite } from '../../platform/useSite';
import { MapFrame, MapUnavailable } from './MapFrame';
import type { MapCanvasProps } from './mapTypes';

type LeafletModule = typeof import('./leaflet/LeafletMap');

export function MapCanvas(props: MapCanvasProps): ReactNode {
  const tiles = useSite()?.mapTiles;
  const isOnline = useOnline();
  const [leaflet, setLeaflet] = useState<LeafletModule | 'loading' | 'failed'>('loading');

  // Runs again on reconnect, to retry after a failure. `React.lazy` would cache a rejection.
  useEffect(() => {
    import('./leaflet/LeafletMap').then(setLeaflet, () => setLeaflet('failed'));
  }, [isOnline]);

  if (tiles === null || leaflet === 'failed') return <MapUnavailable />;
  return (
    <MapFrame height={props.height} caption={props.caption}>
      {tiles && leaflet !== 'loading' && (
        <leaflet.LeafletMap {...props} tiles={tiles} onTilesError={() => setLeaflet('failed')} />
      )}
    </MapFrame>
  );
}
