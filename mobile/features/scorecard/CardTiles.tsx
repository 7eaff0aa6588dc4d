import {
  convertLength,
  type CourseLayout,
  formatCourseHandicap,
  getTeeLength,
  type LayoutTee,
} from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Tile } from '../../components';
import { formatInteger } from '../../lib/format';
import { usePreferences } from '../../lib/preferences';
import { describeRating, formatRating, UNKNOWN_VALUE_TEXT } from './format';
import { findCourseHandicap, usePlayer } from './usePlayer';

function NumberTile({ value, caption }: { value: number | null; caption: string }) {
  if (!value) return null;
  return (
    <Tile
      figure={formatInteger(value)}
      caption={caption}
      style={[styles.tile, styles.numberTile]}
    />
  );
}

function StrokesTile({ tee, onPress }: { tee: LayoutTee; onPress: () => void }) {
  const { t } = useTranslation('scorecard');
  const player = usePlayer();
  const courseHandicap = findCourseHandicap(player, tee);
  const props = { isAccented: true, style: styles.tile, onPress };

  if (player.handicapIndex === null) {
    return <Tile figure={t('tiles.addIndex')} caption={t('tiles.addIndexCaption')} {...props} />;
  }
  const figure =
    courseHandicap === null ? UNKNOWN_VALUE_TEXT : formatCourseHandicap(courseHandicap);
  const label =
    courseHandicap === null
      ? t('tiles.noStrokesLabel')
      : t('tiles.strokesLabel', { courseHandicap: figure });
  return <Tile figure={figure} caption={t('tiles.strokes')} label={label} {...props} />;
}

export function TeeTiles({ tee, onPressStrokes }: { tee: LayoutTee; onPressStrokes: () => void }) {
  const { t } = useTranslation('scorecard');
  const { lengthUnit } = usePreferences();
  return (
    <Row wrap gap="xs" align="stretch">
      <NumberTile value={getTeeLength(tee, lengthUnit)} caption={t(`unitWords.${lengthUnit}`)} />
      <NumberTile value={tee.par} caption={t('tiles.par')} />
      <Tile
        figure={formatRating(tee)}
        caption={t('tiles.rating')}
        label={describeRating(tee)}
        style={styles.tile}
      />
      <StrokesTile tee={tee} onPress={onPressStrokes} />
    </Row>
  );
}

/** The totals that are known for a course without tees. */
export function CourseTiles({ layout }: { layout: CourseLayout }) {
  const { t } = useTranslation('scorecard');
  const { lengthUnit } = usePreferences();
  const { holes, par, lengthYards } = layout;
  if (holes.length === 0 && par === null && lengthYards === null) return null;
  return (
    <Row wrap gap="xs" align="stretch">
      <NumberTile value={holes.length} caption={t('tiles.holes')} />
      <NumberTile value={par} caption={t('tiles.par')} />
      <NumberTile
        value={lengthYards && convertLength(lengthYards, 'yd', lengthUnit)}
        caption={t(`unitWords.${lengthUnit}`)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: 4 },
  numberTile: { flexGrow: 3, minWidth: 48 },
});
