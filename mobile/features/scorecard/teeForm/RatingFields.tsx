import { TEE_SET_LIMITS, type TeeSetInput } from '@marram/core';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, FormTextField, Row } from '../../../components';
import { useIsLargeText } from '../../../lib/useIsLargeText';
import type { TeeSetTexts } from './teeSetForm';

interface RatingFieldsProps {
  control: Control<TeeSetTexts, unknown, TeeSetInput>;
  holeCount: number;
}

export function RatingFields({ control, holeCount }: RatingFieldsProps) {
  const { t } = useTranslation('scorecard');
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Column : Row;
  const fields = [
    {
      name: 'rating',
      inputMode: 'decimal',
      label: t('form.rating'),
      hint: t('form.ratingHint', { holeCount }),
      invalidMessage: t('form.ratingInvalid', { holeCount }),
    },
    {
      name: 'slope',
      inputMode: 'numeric',
      label: t('form.slope'),
      hint: t('form.slopeHint', TEE_SET_LIMITS.slope),
      invalidMessage: t('form.slopeInvalid', TEE_SET_LIMITS.slope),
    },
    {
      name: 'par',
      inputMode: 'numeric',
      label: t('rows.par'),
      hint: t('form.parHint'),
      invalidMessage: t('form.parInvalid'),
    },
  ] as const;

  return (
    <Container gap="sm" align="stretch">
      {fields.map((field) => (
        <Column key={field.name} fill={!isLargeText}>
          <FormTextField control={control} maxLength={4} {...field} />
        </Column>
      ))}
    </Container>
  );
}
