import 'leaflet/dist/leaflet.css';
import './overrides.css';
import type { Site } from '@cake-market/contract';
import { control, Map, tileLayer, type LatLng } from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useIsDark } from '../../../ui/theme';
import type { MapCanvasProps } from '../mapTypes';
import { t } from '../words';
import { createTextElement } from './elements';
import { LeafletMarker } from './LeafletMarker';

const MAX_ZOOM = 19;

function createMap(container: HTMLElement): Map {
  const map = new Map(container, {
    center: [0, 0],
    zoom: 0,
    maxZoom: MAX_ZOOM,
    zoomControl: false,
    // The wheel scrolls the page that contains the map.
    scrollWheelZoom: false,
    // Leaflet throws if the map is removed during a zoom animation.
    zoomAnimation: false,
  });
  map.attributionControl.setPrefix(false);
  const zoomTitles = { zoomInTitle: t('map.zoomIn'), zoomOutTitle: t('map.zoomOut') };
  return map.addControl(control.zoom({ position: 'topright', ...zoomTitles }));
}

interface LeafletMapProps extends MapCanvasProps {
  tiles: NonNullable<Site['mapTiles']>;
  /** Called when every tile request so far has failed. */
  onTilesError: () => void;
}

export function LeafletMap({
  markers,
  viewport: { lat, lon, latSpan, lonSpan },
  tiles: { url, attribution },
  onMarkerPress,
  onMarkerMove,
  onTilesError,
}: LeafletMapProps): ReactNode {
  const colors = useColors();
  const isDark = useIsDark();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  function moveMarker(position: LatLng): void {
    onMarkerMove?.({ lat: position.lat, lon: position.wrap().lng });
  }
  const handleMapClick = useEffectEvent(moveMarker);
  const handleTilesError = useEffectEvent(onTilesError);

  useEffect(() => {
    if (!containerRef.current) return undefined;
    const createdMap = createMap(containerRef.current);
    createdMap.on('click', (event) => handleMapClick(event.latlng));
    setMap(createdMap);
    return () => void createdMap.remove();
  }, []);

  // A screen below the top of the navigation stack has a width of 0, and can't be fitted.
  const isVisible = width > 0;
  useEffect(() => {
    if (!map || width === 0 || height === 0) return;
    map.invalidateSize().fitBounds(
      [
        [lat - latSpan / 2, lon - lonSpan / 2],
        [lat + latSpan / 2, lon + lonSpan / 2],
      ],
      { animate: false },
    );
  }, [map, width, height, lat, lon, latSpan, lonSpan]);

  useEffect(() => {
    if (!map || !isVisible) return undefined;
    const layer = tileLayer(url, {
      attribution: createTextElement(attribution).outerHTML,
      maxZoom: MAX_ZOOM,
      // OpenStreetMap's tile policy requires a Referer header.
      referrerPolicy: 'strict-origin',
    });
    let hasLoadedTile = false;
    layer.on('tileload', () => {
      hasLoadedTile = true;
    });
    // Leaflet fires 'load' when every visible tile has either loaded or failed.
    layer.on('load', () => {
      if (!hasLoadedTile) handleTilesError();
    });
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, isVisible, url, attribution]);

  return (
    <View style={styles.fill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <div
        ref={containerRef}
        role="group"
        aria-label={t('map.label')}
        data-theme={isDark ? 'dark' : 'light'}
        style={{ flex: 1, zIndex: 0, background: colors.sunken }}
      />
      {map &&
        markers.map((marker) => (
          <LeafletMarker
            key={marker.id}
            map={map}
            marker={marker}
            onPress={() => onMarkerPress?.(marker.id)}
            onMove={onMarkerMove && moveMarker}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
