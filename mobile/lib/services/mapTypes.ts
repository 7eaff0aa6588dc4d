import type { Coordinates, CourseGeometry, MapCamera, Point, Size } from '@marram/core';
import type { ReactNode, Ref } from 'react';

export interface MapMarker {
  /** Must change whenever `content` does, because Android keeps a marker's first bitmap. */
  key: string;
  position: Coordinates;
  size: Size;
  /** The point of `content` that lies on `position`, as fractions of `size`. Defaults to its centre. */
  anchor?: Point;
  zIndex?: number;
  /** The accessible name. */
  label: string;
  isSelected?: boolean;
  content: ReactNode;
  onPress?: () => void;
}

export interface MapViewport {
  camera: MapCamera;
  size: Size;
}

export interface MapViewHandle {
  /** Eases to `camera`, replacing any move in progress. A `durationMs` of 0 jumps. */
  moveCamera(camera: MapCamera, durationMs: number): void;
  /** Shows one frame of a flight that the caller animates. */
  stepCamera(camera: MapCamera): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  kind: 'standard' | 'satellite';
  /** The accessible name. */
  label: string;
  /** Called once, when the view has been measured. */
  getInitialCamera: (size: Size) => MapCamera;
  /** Whether gestures pan and zoom the map. */
  isInteractive: boolean;
  markers: MapMarker[];
  /** A dashed line of play. */
  line?: Coordinates[];
  /** Marked on the satellite view, to tell the course from its surroundings. */
  course?: CourseGeometry;
  /** Called when the map first accepts camera moves, and after each move ends. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** A tap outside every marker. */
  onPress?: () => void;
}
