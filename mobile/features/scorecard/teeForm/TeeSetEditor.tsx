import { zodResolver } from '@hookform/resolvers/zod';
import {
  type CourseCard,
  formatCourseTitle,
  getListedHoleCount,
  sumHoleValues,
  sumKnownValues,
  TEE_SET_LIMITS,
} from '@marram/core';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Button,
  ConfirmDialog,
  DiscardGuard,
  FormTextField,
  Row,
  Screen,
  ScreenScrollView,
  Section,
  Text,
} from '../../../components';
import { formatInteger, formatQuantity, joinFacts } from '../../../lib/format';
import { parseNumberInput } from '../../../lib/numberInput';
import { usePreferences } from '../../../lib/preferences';
import { showErrorToast } from '../../../lib/toast';
import { GenderChips, HoleCountChips, UnitChips } from '../OptionChips';
import { HoleGrid } from './HoleGrid';
import { RatingFields } from './RatingFields';
import {
  createTeeSetFormSchema,
  getInitialTexts,
  GRID_COLUMNS,
  type GridColumn,
} from './teeSetForm';
import { useTeeSetWriter } from './useTeeSetWriter';

const MARK_DIRTY = { shouldDirty: true };

interface TeeSetEditorProps {
  title: string;
  card: CourseCard;
  teeSetId?: string;
}

export function TeeSetEditor({ title, card, teeSetId }: TeeSetEditorProps) {
  const { t } = useTranslation(['scorecard', 'common']);
  const { teeSet, isFinished, saveTeeSet, deleteTeeSet } = useTeeSetWriter(card, teeSetId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createTeeSetFormSchema(card)),
    defaultValues: getInitialTexts(card, teeSet, usePreferences()),
  });
  const { isDirty, isSubmitting } = formState;
  const [gender, unit, lengths, pars, strokeIndexes] = useWatch({
    control,
    name: ['gender', 'unit', 'lengths', 'pars', 'strokeIndexes'],
  });
  const gridTexts = { lengths, pars, strokeIndexes };
  const totalLength = sumKnownValues(lengths.map(parseNumberInput));
  const submitForm = handleSubmit(saveTeeSet, () => showErrorToast(t('form.checkFields')));

  function changeColumn(column: GridColumn, texts: string[]): void {
    setValue(column, texts, MARK_DIRTY);
    const totalPar = column === 'pars' && sumHoleValues(texts.map(parseNumberInput));
    if (totalPar) setValue('par', String(totalPar), MARK_DIRTY);
  }

  function changeHoleCount(holeCount: number): void {
    for (const column of GRID_COLUMNS) {
      const texts = Array.from({ length: holeCount }, (_, index) => gridTexts[column][index] ?? '');
      changeColumn(column, texts);
    }
  }

  return (
    <Screen
      title={title}
      subtitle={joinFacts([
        totalLength > 0 && formatQuantity(formatInteger(totalLength), unit),
        formatCourseTitle(card.course),
      ])}
      actions={
        <Button
          variant="primary"
          label={t('common:save')}
          isBusy={isSubmitting}
          onPress={() => {
            Keyboard.dismiss();
            void submitForm();
          }}
        />
      }
    >
      <ScreenScrollView>
        <FormTextField
          control={control}
          name="name"
          label={t('form.name')}
          hint={t('form.nameHint')}
          invalidMessage={t('form.nameInvalid')}
          autoCapitalize="words"
          maxLength={TEE_SET_LIMITS.nameLength.max}
        />
        <Row wrap justify="space-between">
          <GenderChips value={gender} onChange={(value) => setValue('gender', value, MARK_DIRTY)} />
          <UnitChips value={unit} onChange={(value) => setValue('unit', value, MARK_DIRTY)} />
        </Row>
        {getListedHoleCount(card) === null && (
          <HoleCountChips value={lengths.length} onChange={changeHoleCount} />
        )}
        <RatingFields control={control} holeCount={lengths.length} />
        <Section title={t('form.grid')}>
          <Text variant="caption" color="secondary">
            {t('form.gridHint')}
          </Text>
          <HoleGrid texts={gridTexts} unit={unit} onChange={changeColumn} />
        </Section>
        {teeSetId !== undefined && (
          <Button
            variant="danger"
            label={t('form.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </ScreenScrollView>
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitting && !isFinished} />
      {isConfirmingDelete && !isFinished && (
        <ConfirmDialog
          title={t('form.deleteTitle')}
          message={t('form.deleteMessage')}
          confirmLabel={t('common:delete')}
          onConfirm={deleteTeeSet}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
