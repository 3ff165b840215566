import { DomEvent, Marker, type LatLng, type Map, type PointTuple } from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { useColors } from '../../../ui/theme';
import type { MapMarker } from '../mapTypes';
import { createMarkerIcon, createTextElement } from './elements';

/** Markers can share a point. The higher offset is drawn on top. */
const Z_INDEX_OFFSETS = { destination: 0, baker: 1000, selected: 2000 };

const KEY_STEP_PX = 10;
const ARROW_KEY_OFFSETS: Record<string, PointTuple> = {
  ArrowUp: [0, -KEY_STEP_PX],
  ArrowDown: [0, KEY_STEP_PX],
  ArrowLeft: [-KEY_STEP_PX, 0],
  ArrowRight: [KEY_STEP_PX, 0],
};

interface LeafletMarkerProps {
  map: Map;
  marker: MapMarker;
  onPress: () => void;
  onMove?: (position: LatLng) => void;
}

export function LeafletMarker({ map, marker, onPress, onMove }: LeafletMarkerProps): null {
  const { lat, lon, kind, label, isSelected } = marker;
  const colors = useColors();
  const [layer] = useState(
    () =>
      new Marker([lat, lon], {
        draggable: Boolean(onMove),
        autoPan: true,
        riseOnHover: true,
      }),
  );

  const handleClick = useEffectEvent(onPress);
  const handleDragEnd = useEffectEvent(() => onMove?.(layer.getLatLng()));
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.key === 'Enter') onPress();
    const offset = ARROW_KEY_OFFSETS[event.key];
    if (!offset || !onMove) return;
    DomEvent.stop(event);
    const position = map.unproject(map.project(layer.getLatLng()).add(offset));
    map.panInside(position, { padding: [50, 50] });
    onMove(position);
  });

  useEffect(() => {
    layer.addTo(map);
    const handlers = {
      click: () => handleClick(),
      dragend: () => handleDragEnd(),
      keydown: (event: { originalEvent: KeyboardEvent }) => handleKeyDown(event.originalEvent),
    };
    layer.on(handlers);
    return () => void layer.off(handlers).remove();
  }, [layer, map]);

  useEffect(() => void layer.setLatLng([lat, lon]), [layer, lat, lon]);

  useEffect(() => {
    layer.setIcon(createMarkerIcon({ kind, isSelected }, colors));
    layer.setZIndexOffset(Z_INDEX_OFFSETS[isSelected ? 'selected' : kind]);
    layer.getElement()?.setAttribute('aria-label', label);
    layer.getElement()?.setAttribute('aria-current', isSelected ? 'true' : 'false');
    if (!layer.options.draggable) layer.bindTooltip(createTextElement(label), { direction: 'top' });
  }, [layer, kind, label, isSelected, colors]);

  return null;
}
