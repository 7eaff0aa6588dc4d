import type { Point, Size } from '@marram/core';

export const MAX_SCALE = 5;

/** A scale about the frame's centre, followed by a translation. */
export type Zoom = Record<'scale' | 'x' | 'y', number>;

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Keeps the part of the photo that is under `focus`, a point in the frame, in place. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, frame: Size): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const focusX = focus.x - frame.width / 2;
  const focusY = focus.y - frame.height / 2;
  return {
    scale,
    x: focusX + ((zoom.x - focusX) * scale) / zoom.scale,
    y: focusY + ((zoom.y - focusY) * scale) / zoom.scale,
  };
}

/** Limits the translation so that no edge of the photo moves further into the frame. */
export function clampZoom({ scale, x, y }: Zoom, frame: Size, aspectRatio: number): Zoom {
  'worklet';
  const width = Math.min(frame.width, frame.height * aspectRatio) * scale;
  const maxX = Math.max(0, (width - frame.width) / 2);
  const maxY = Math.max(0, (width / aspectRatio - frame.height) / 2);
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
}
