import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, type IndexRange, RangeSlider, Row, Text } from '../../../components';
import { formatInteger, formatQuantity } from '../../../lib/format';
import { usePreferences } from '../../../lib/preferences';
import { convertLengthRange, formatRange } from './filterLabels';
import type { ValueRange } from './filterValues';
import { NullableFilterSection } from './NullableFilterSection';
import { type FilterSectionProps, useFilters } from './useFilters';

function createSequence(first: number, last: number, step: number): number[] {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

// Finest where most 18-hole tees lie.
const LENGTH_LIMITS = [...createSequence(1000, 4000, 500), ...createSequence(4500, 7200, 100)];
const SLOPE_LIMITS = createSequence(85, 150, 5);

/** The stops of a slider are `limits`, between two end stops that mean "no limit". */
function toIndexRange({ min, max }: ValueRange, limits: number[]): IndexRange {
  function findNearestStop(value: number): number {
    const distances = limits.map((limit) => Math.abs(limit - value));
    return distances.indexOf(Math.min(...distances)) + 1;
  }
  const low = min === undefined ? 0 : findNearestStop(min);
  const high = max === undefined ? limits.length + 1 : findNearestStop(max);
  return { low, high: Math.max(high, low + 1) };
}

function toValueRange({ low, high }: IndexRange, limits: number[]): ValueRange | undefined {
  const range = { min: limits[low - 1], max: limits[high - 1] };
  return range.min === undefined && range.max === undefined ? undefined : range;
}

interface RangeSectionProps extends FilterSectionProps {
  name: 'length' | 'slope';
  limits: number[];
  value: ValueRange | undefined;
  note?: string;
  addUnit?: (text: string) => string;
  onChange: (range: ValueRange | undefined) => void;
}

function RangeSection({
  name,
  limits,
  value,
  note,
  addUnit = String,
  counts,
  onChange,
}: RangeSectionProps) {
  const { t } = useTranslation('explore');
  const [draggedRange, setDraggedRange] = useState<IndexRange | null>(null);
  const shownValue = draggedRange ? toValueRange(draggedRange, limits) : value;

  return (
    <NullableFilterSection title={t(`sections.${name}`)} name={name} counts={counts}>
      <Column>
        <Row wrap justify="space-between">
          <Text variant="figure">
            {shownValue ? addUnit(formatRange(shownValue)) : t(`${name}.any`)}
          </Text>
          {note !== undefined && (
            <Text variant="caption" color="secondary">
              {note}
            </Text>
          )}
        </Row>
        <RangeSlider
          stopLabels={[
            t('noLimit'),
            ...limits.map((limit) => addUnit(formatInteger(limit))),
            t('noLimit'),
          ]}
          thumbLabels={{ low: t(`${name}.low`), high: t(`${name}.high`) }}
          value={toIndexRange(value ?? {}, limits)}
          onPreview={setDraggedRange}
          onChange={(range) => {
            setDraggedRange(null);
            onChange(toValueRange(range, limits));
          }}
        />
      </Column>
    </NullableFilterSection>
  );
}

export function LengthSection({ counts }: FilterSectionProps) {
  const { lengthUnit } = usePreferences();
  const { filters, changeFilters } = useFilters();
  return (
    <RangeSection
      name="length"
      limits={LENGTH_LIMITS}
      value={filters.length && convertLengthRange(filters.length, 'yd', lengthUnit)}
      addUnit={(text) => formatQuantity(text, lengthUnit)}
      counts={counts}
      onChange={(range) =>
        changeFilters({ length: range && convertLengthRange(range, lengthUnit, 'yd') })
      }
    />
  );
}

export function SlopeSection({ counts }: FilterSectionProps) {
  const { t } = useTranslation('explore');
  const { gender } = usePreferences();
  const { filters, changeFilters } = useFilters();
  return (
    <RangeSection
      name="slope"
      limits={SLOPE_LIMITS}
      value={filters.slope}
      note={t(`slope.${gender}`)}
      counts={counts}
      onChange={(slope) => changeFilters({ slope })}
    />
  );
}
