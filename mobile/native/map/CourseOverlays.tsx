import { type Position, toCoordinates } from '@marram/core';
import { Polygon, Polyline } from 'react-native-maps';
import { turfColors } from '../../lib/mapColors';
import type { MapViewProps } from '../../lib/services';
import { colors } from '../../lib/theme';
import { toLatLng } from './camera';

const DASH_PATTERN = [8, 6];

function toPath(positions: Position[]) {
  return positions.map((position) => toLatLng(toCoordinates(position)));
}

/** Outlines the boundary and the greens, and draws `line`, or without one the whole routing. */
export function CourseOverlays({ line, course }: Pick<MapViewProps, 'line' | 'course'>) {
  const outlines = course?.shapes.filter(({ kind }) => kind === 'outline' || kind === 'green');
  const routing = line ? [] : course?.holeLines;
  return (
    <>
      {outlines?.map(({ ring }, index) => (
        <Polygon
          key={index}
          coordinates={toPath(ring)}
          strokeColor={turfColors.outline}
          fillColor={colors.transparent}
        />
      ))}
      {routing?.map((holeLine, index) => (
        <Polyline key={index} coordinates={toPath(holeLine)} strokeColor={turfColors.outline} />
      ))}
      {line && (
        <Polyline
          coordinates={line.map(toLatLng)}
          strokeColor={turfColors.line}
          strokeWidth={2}
          lineCap="butt"
          lineDashPattern={DASH_PATTERN}
        />
      )}
    </>
  );
}
