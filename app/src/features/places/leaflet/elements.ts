import { divIcon, type DivIcon } from 'leaflet';
import { TOUCH_SIZE, type Colors } from '../../../ui/theme';
import type { MapMarker } from '../mapTypes';

const SELECTED_PIN_SIZE = 68;
const PIN_PATH = 'M22 43C13 33 7 26 7 17a15 15 0 0 1 30 0c0 9-6 16-15 26z';
const GLYPH_PATHS = {
  baker: 'M14 24v-6h16v6zm3-7v-4h10v4zm4-5V8h2v4z',
  destination: 'M22 11.5a5.5 5.5 0 1 0 0 11 5.5 5.5 0 0 0 0-11z',
};

/** Leaflet parses a string as HTML, so user text must be passed as an element. */
export function createTextElement(text: string): HTMLElement {
  const element = document.createElement('span');
  element.textContent = text;
  return element;
}

export function createMarkerIcon(
  { kind, isSelected }: Pick<MapMarker, 'kind' | 'isSelected'>,
  colors: Colors,
): DivIcon {
  const fill = kind === 'baker' ? colors.accent : colors.success;
  const size = isSelected ? SELECTED_PIN_SIZE : TOUCH_SIZE;
  return divIcon({
    className: '',
    iconSize: [size, size],
    iconAnchor: [size / 2, size],
    tooltipAnchor: [0, -size],
    html: `<svg viewBox="0 0 44 44" aria-hidden="true">
      <path d="${PIN_PATH}" fill="${fill}" stroke="${colors.surface}" stroke-width="2"/>
      <path d="${GLYPH_PATHS[kind]}" fill="${colors.surface}"/>
    </svg>`,
  });
}
