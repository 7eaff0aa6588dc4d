import { type Gender, genderSchema, type LengthUnit, lengthUnitSchema } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { RadioChips } from '../../components';

const COMMON_HOLE_COUNTS = [6, 9, 12, 18];

interface OptionChipsProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function GenderChips(props: OptionChipsProps<Gender>) {
  const { t } = useTranslation(['scorecard', 'common']);
  const options = genderSchema.options.map((value) => ({
    value,
    label: t(`common:genders.${value}`),
  }));
  return <RadioChips label={t('figuresFor')} options={options} {...props} />;
}

export function UnitChips(props: OptionChipsProps<LengthUnit>) {
  const { t } = useTranslation(['scorecard', 'common']);
  const options = lengthUnitSchema.options.map((value) => ({
    value,
    label: t(`common:unitNames.${value}`),
  }));
  return <RadioChips label={t('lengthsIn')} options={options} {...props} />;
}

/** For a course whose hole count is unknown. */
export function HoleCountChips(props: OptionChipsProps<number>) {
  const { t } = useTranslation(['scorecard', 'common']);
  const options = COMMON_HOLE_COUNTS.map((value) => ({
    value,
    label: t('common:holeCount', { count: value }),
  }));
  return <RadioChips label={t('form.holeCount')} options={options} {...props} />;
}
