import type { CourseGeometry, CourseShape, Point, Position, Size } from '@marram/core';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { G, Path } from 'react-native-svg';
import { turfColors } from '../../../lib/mapColors';
import { LatticeBackground } from './LatticeBackground';
import { createPlanProjection } from './planProjection';

// In meters on the ground.
const ROUGH_WIDTH = 70;
const FAIRWAY_WIDTH = 28;
const GREEN_RADIUS = 18;

// The share of holes that need a shape of one kind. Par 3s often have no fairway.
const MIN_MAPPED_SHARE = 0.7;
const SHAPE_LAYERS = ['water', 'fairway', 'tee', 'green', 'bunker'] as const;

function getCirclePath({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${Math.round(x - radius)} ${Math.round(y)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

interface CoursePlanProps {
  label: string;
  geometry: CourseGeometry;
  size: Size;
}

/** A course from above. Where few fairways or greens are mapped, its hole lines stand for them. */
export function CoursePlan({ label, geometry, size }: CoursePlanProps) {
  const frame = { width: size.width, height: size.height - useSafeAreaInsets().top };
  const projection = createPlanProjection(geometry, frame);
  if (!projection) return null;
  const { viewBox, projectPosition } = projection;

  function toPath(positions: Position[]): string {
    const points = positions.map(projectPosition);
    return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  }

  const { holeLines, shapes } = geometry;
  const getShapes = (kind: CourseShape['kind']) => shapes.filter((shape) => shape.kind === kind);
  const isMapped = (kind: CourseShape['kind']) =>
    getShapes(kind).length >= holeLines.length * MIN_MAPPED_SHARE;
  const holesPath = holeLines.map(toPath).join('');
  const holeEndsPath = holeLines
    .flatMap((line) => line.slice(-1))
    .map((position) => getCirclePath(projectPosition(position), GREEN_RADIUS))
    .join('');

  function renderShapes(kind: CourseShape['kind']) {
    const path = getShapes(kind)
      .map(({ ring }) => `${toPath(ring)}Z`)
      .join('');
    return <Path key={kind} d={path} fill={turfColors[kind === 'outline' ? 'woods' : kind]} />;
  }

  return (
    <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
      <LatticeBackground size={size} />
      <Svg
        {...frame}
        viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}
        style={styles.plan}
      >
        {renderShapes('outline')}
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={holesPath} stroke={turfColors.rough} strokeWidth={ROUGH_WIDTH} />
          {!isMapped('fairway') && (
            <Path d={holesPath} stroke={turfColors.fairway} strokeWidth={FAIRWAY_WIDTH} />
          )}
        </G>
        {!isMapped('green') && <Path d={holeEndsPath} fill={turfColors.green} />}
        {SHAPE_LAYERS.map(renderShapes)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ plan: { position: 'absolute', bottom: 0 } });
