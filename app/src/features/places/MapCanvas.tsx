import Constants from 'expo-constants';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';
import { useColors, useIsDark } from '../../ui/theme';
import { MapFrame, MapUnavailable } from './MapFrame';
import type { MapCanvasProps } from './mapTypes';

const UNSELECTED_OPACITY = 0.5;

function NativeMap({ markers, viewport, onMarkerPress, onMarkerMove }: MapCanvasProps): ReactNode {
  const colors = useColors();
  const isDark = useIsDark();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const hasSelection = markers.some((marker) => marker.isSelected);

  const { lat, lon, latSpan, lonSpan } = viewport;
  const region = useMemo(
    () => ({ latitude: lat, longitude: lon, latitudeDelta: latSpan, longitudeDelta: lonSpan }),
    [lat, lon, latSpan, lonSpan],
  );
  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(region);
  }, [isReady, region]);

  function moveMarker({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onMarkerMove?.({ lat: nativeEvent.coordinate.latitude, lon: nativeEvent.coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={moveMarker}
      // Google Maps reports a tap on a point of interest here, and not through onPress.
      onPoiClick={moveMarker}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={{ latitude: marker.lat, longitude: marker.lon }}
          title={onMarkerMove ? undefined : marker.label}
          accessibilityLabel={marker.label}
          pinColor={marker.kind === 'baker' ? colors.accent : colors.success}
          opacity={
            hasSelection && marker.kind === 'baker' && !marker.isSelected ? UNSELECTED_OPACITY : 1
          }
          zIndex={marker.isSelected ? 1 : 0}
          draggable={Boolean(onMarkerMove)}
          stopPropagation
          onDragEnd={moveMarker}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </MapView>
  );
}

export function MapCanvas(props: MapCanvasProps): ReactNode {
  // Google Maps crashes the app when it has no API key. iOS uses Apple Maps, which needs none.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasMapsKey)
    return <MapUnavailable />;
  return (
    <MapFrame height={props.height} caption={props.caption}>
      <NativeMap {...props} />
    </MapFrame>
  );
}
