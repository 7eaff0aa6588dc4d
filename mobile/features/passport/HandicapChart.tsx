import { formatHandicapIndex, type HandicapSnapshot } from '@marram/core';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { colors, fonts, spacing } from '../../lib/theme';

const CHART_HEIGHT = 200;
const CHART_THEME = {
  background: colors.page,
  plotBackground: colors.page,
  grid: colors.line,
  axis: colors.line,
  text: colors.text,
  mutedText: colors.secondary,
  series: [colors.accent],
  typography: { fontFamily: fonts.regular, axisLabelSize: 11 },
};

/** The index at the end of each day played. It renders nothing until there are two days. */
export function HandicapChart({ snapshots }: { snapshots: HandicapSnapshot[] }) {
  const { t } = useTranslation('passport');
  const { width } = useWindowDimensions();
  const indexByDay = new Map(snapshots.map(({ playedOn, index }) => [playedOn, index]));
  const points = [...indexByDay].map(([day, index]) => ({ date: moment(day).toDate(), index }));
  const [firstPoint, ...laterPoints] = points;
  const lastPoint = laterPoints.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const spansYears = moment(lastPoint.date).diff(firstPoint.date, 'years') > 0;
  return (
    <LineChart
      area
      data={points}
      xKey="date"
      yKey="index"
      width={width - 2 * spacing.gutter}
      height={CHART_HEIGHT}
      theme={CHART_THEME}
      yDomain={{ includeZero: false, nice: true }}
      showHorizontalGridLines
      formatXLabel={(date) => moment(date).format(spansYears ? 'MMM YYYY' : 'D MMM')}
      formatYLabel={formatHandicapIndex}
      accessibilityLabel={t('history.chart', {
        first: formatHandicapIndex(firstPoint.index),
        last: formatHandicapIndex(lastPoint.index),
      })}
    />
  );
}
