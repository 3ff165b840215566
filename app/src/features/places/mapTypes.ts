import type { Point } from '@cake-market/contract';
import type { Viewport } from './viewport';

export interface MapMarker extends Point {
  id: string;
  label: string;
  kind: 'baker' | 'destination';
  isSelected?: boolean;
}

/** The interface shared by the native map and the web map. */
export interface MapCanvasProps {
  markers: MapMarker[];
  /** The map moves only when one of its numbers changes, so a re-render keeps the user's pan. */
  viewport: Viewport;
  height: number;
  /** Rendered below the map, and omitted when the map is unavailable. */
  caption?: string;
  onMarkerPress?: (id: string) => void;
  /** Makes markers draggable. Also called with the point of a tap on the map. */
  onMarkerMove?: (point: Point) => void;
}
