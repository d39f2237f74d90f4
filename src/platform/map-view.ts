import type { ReactElement, Ref } from 'react';

import type { Coordinates } from './geolocation';

/** Width and height, in points, of the box that holds a marker's content. */
export const MARKER_SIZE = 56;

export interface MapSize {
  width: number;
  height: number;
}

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface MapMarker {
  id: string;
  label: string;
  coordinates: Coordinates;
  /** The point of the marker's box that lies on `coordinates`. */
  anchor: 'bottom' | 'center';
  content: ReactElement;
  onPress?(): void;
}

export interface MapViewHandle {
  moveTo(center: Coordinates): void;
  zoomBy(levelCount: number): void;
}

/** Shows the bundled tiles and keeps the camera within their bounds. */
export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  size: MapSize;
  initialCamera: MapCamera;
  markers: MapMarker[];
}
