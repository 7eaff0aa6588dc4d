import { zodResolver } from '@hookform/resolvers/zod';
import {
  convertLength,
  formatHandicapIndex,
  type LayoutTee,
  parseHandicapIndex,
} from '@marram/core';
import { useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { Button, FormTextField, Sheet, SwitchRow, Text } from '../../components';
import { usePreferences } from '../../lib/preferences';
import { useUser } from '../../lib/session';
import { useAppDispatch } from '../../lib/store';
import { playerDetailsChanged, selectScorecardState } from './scorecardSlice';
import { TeeSummaryTable } from './TeeSummaryTable';

const LENGTH_LIMITS = { min: 1000, max: 9000 };

const formSchema = z
  .object({ index: z.string().trim(), isPlus: z.boolean(), length: z.string().trim() })
  .transform(({ index, isPlus, length }) => ({
    index: index === '' ? undefined : parseHandicapIndex(isPlus ? `+${index}` : index),
    length: length === '' ? undefined : Number(length),
  }))
  .pipe(
    z.object({
      index: z.number().or(z.undefined()),
      length: z.int().min(LENGTH_LIMITS.min).max(LENGTH_LIMITS.max).or(z.undefined()),
    }),
  );

interface YourStrokesSheetProps {
  tees: LayoutTee[];
  onSelectTee: (tee: LayoutTee) => void;
  onClose: () => void;
}

/** The course handicap from each tee, with the index and length that the card is fitted to. */
export function YourStrokesSheet({ tees, onSelectTee, onClose }: YourStrokesSheetProps) {
  const { t } = useTranslation(['scorecard', 'common']);
  const dispatch = useAppDispatch();
  const { handicapIndex } = useUser();
  const { lengthUnit } = usePreferences();
  const { typedIndex, preferredLengthYards } = useSelector(selectScorecardState);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      index: typedIndex === null ? '' : Math.abs(typedIndex).toFixed(1),
      isPlus: typedIndex !== null && typedIndex < 0,
      length: preferredLengthYards
        ? String(convertLength(preferredLengthYards, 'yd', lengthUnit))
        : '',
    },
  });

  // Valid values are saved as they are typed, so the table below follows them.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const { data: details } = formSchema.safeParse(values);
          if (!details) return;
          const { index = null, length = null } = details;
          const lengthYards = length && convertLength(length, lengthUnit, 'yd');
          dispatch(playerDetailsChanged({ typedIndex: index, preferredLengthYards: lengthYards }));
        },
      }),
    [subscribe, dispatch, lengthUnit],
  );

  return (
    <Sheet
      title={t('yours.title')}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={t('common:done')}
          onPress={() => void handleSubmit(onClose)()}
        />
      }
    >
      {handicapIndex === null ? (
        <>
          <FormTextField
            control={control}
            name="index"
            label={t('yours.index')}
            hint={t('yours.indexHint')}
            invalidMessage={t('yours.indexInvalid')}
            inputMode="decimal"
            maxLength={5}
          />
          <Controller
            control={control}
            name="isPlus"
            render={({ field: { value, onChange } }) => (
              <SwitchRow
                label={t('yours.plus')}
                description={t('yours.plusHint')}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </>
      ) : (
        <Text variant="small" color="secondary">
          {t('yours.established', { index: formatHandicapIndex(handicapIndex) })}
        </Text>
      )}
      <FormTextField
        control={control}
        name="length"
        label={t('yours.length', { unit: t(`unitWords.${lengthUnit}`) })}
        hint={t('yours.lengthHint')}
        invalidMessage={t('yours.lengthInvalid', LENGTH_LIMITS)}
        inputMode="numeric"
        maxLength={4}
      />
      <TeeSummaryTable title={t('tees')} tees={tees} onSelectTee={onSelectTee} />
      <Text variant="caption" color="faint">
        {t('yours.explanation')}
      </Text>
    </Sheet>
  );
}
