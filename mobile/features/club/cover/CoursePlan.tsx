import type { CourseGeometry, CourseShape, Point, Position, Size } from '@marram/core';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { turfColors } from '../../../lib/mapColors';
import { createPlanProjection, type PlanProjection } from './planProjection';

// In meters on the ground.
const ROUGH_WIDTH = 70;
const FAIRWAY_WIDTH = 28;
const GREEN_RADIUS = 18;

const TREE_COUNT = 260;
const SHAPE_LAYERS = ['water', 'fairway', 'tee', 'green', 'bunker'] as const;

function getCirclePath({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${Math.round(x - radius)} ${Math.round(y)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** A value in [0, 1) that looks random and is the same for the same `seed`. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed) * 10_000) % 1;
}

/** A texture for the ground between the holes. */
function getTreesPath({ x, y, width, height }: PlanProjection['viewBox']): string {
  return Array.from({ length: TREE_COUNT }, (_, index) => {
    const center = { x: x + width * getNoise(3 * index), y: y + height * getNoise(3 * index + 1) };
    return getCirclePath(center, Math.ceil((width / 100) * (0.6 + getNoise(3 * index + 2))));
  }).join('');
}

interface CoursePlanProps {
  label: string;
  geometry: CourseGeometry;
  size: Size;
}

/** A course from above. Where no fairways or greens are mapped, its hole lines stand for them. */
export function CoursePlan({ label, geometry, size }: CoursePlanProps) {
  const projection = createPlanProjection(geometry, size);
  if (!projection) return null;
  const { viewBox, projectPosition } = projection;

  function toPath(positions: Position[]): string {
    const points = positions.map(projectPosition);
    return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  }

  function getShapesPath(kind: CourseShape['kind']): string {
    const shapes = geometry.shapes.filter((shape) => shape.kind === kind);
    return shapes.map(({ ring }) => `${toPath(ring)}Z`).join('');
  }

  const hasShape = (kind: CourseShape['kind']) =>
    geometry.shapes.some((shape) => shape.kind === kind);
  const holesPath = geometry.holeLines.map(toPath).join('');
  const holeEndsPath = geometry.holeLines
    .flatMap((line) => line.slice(-1))
    .map((position) => getCirclePath(projectPosition(position), GREEN_RADIUS))
    .join('');

  return (
    <View accessible role="img" aria-label={label} style={[StyleSheet.absoluteFill, styles.ground]}>
      <Svg {...size} viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}>
        <Path d={getTreesPath(viewBox)} fill={turfColors.tree} />
        {holesPath === '' && <Path d={getShapesPath('outline')} fill={turfColors.rough} />}
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={holesPath} stroke={turfColors.rough} strokeWidth={ROUGH_WIDTH} />
          {!hasShape('fairway') && (
            <Path d={holesPath} stroke={turfColors.fairway} strokeWidth={FAIRWAY_WIDTH} />
          )}
        </G>
        {SHAPE_LAYERS.filter(hasShape).map((kind) => (
          <Path key={kind} d={getShapesPath(kind)} fill={turfColors[kind]} />
        ))}
        {!hasShape('green') && <Path d={holeEndsPath} fill={turfColors.green} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ ground: { backgroundColor: turfColors.woods } });
