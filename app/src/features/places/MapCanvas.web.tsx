import { useEffect, useState, type ReactNode } from 'react';
import { useOnline } from '../../platform/connection';
import { useSite } from '../../platform/queries';
import { MapFrame, MapUnavailable } from './MapFrame';
import type { MapCanvasProps } from './mapTypes';

type LeafletModule = typeof import('./leaflet/LeafletMap');

/** Retries a failed import on reconnect. `React.lazy` would cache the rejection. */
function useLeafletModule(): LeafletModule | 'loading' | 'failed' {
  const [leaflet, setLeaflet] = useState<LeafletModule | 'loading' | 'failed'>('loading');
  const isOnline = useOnline();
  useEffect(() => {
    import('./leaflet/LeafletMap').then(setLeaflet, () => setLeaflet('failed'));
  }, [isOnline]);
  return leaflet;
}

export function MapCanvas(props: MapCanvasProps): ReactNode {
  const tiles = useSite()?.mapTiles;
  const leaflet = useLeafletModule();
  if (tiles === null || leaflet === 'failed') return <MapUnavailable />;
  return (
    <MapFrame height={props.height} caption={props.caption}>
      {tiles && leaflet !== 'loading' && <leaflet.LeafletMap {...props} tiles={tiles} />}
    </MapFrame>
  );
}
