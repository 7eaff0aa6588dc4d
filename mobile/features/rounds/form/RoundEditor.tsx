import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatCourseTitle,
  getFirstHoleNumber,
  getTotalStrokesLimits,
  type HoleValues,
  type Round,
} from '@marram/core';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import {
  Banner,
  Button,
  DiscardGuard,
  FormTextField,
  RadioChips,
  Screen,
  ScreenScrollView,
  Section,
} from '../../../components';
import { useServices } from '../../../lib/services';
import { showErrorToast } from '../../../lib/toast';
import { useIsLargeText } from '../../../lib/useIsLargeText';
import { CardTable, createParRow, createScoreRow } from '../../scorecard';
import { CourseField } from './CourseField';
import { createCourseSetup, type RoundSetup, useResolvedSetup } from './roundSetup';
import {
  createScoreFormSchema,
  entryModeSchema,
  findUnscoredHole,
  getInitialEntries,
  getPlayedScores,
  getToday,
} from './scoreForm';
import { ScoreKeypad } from './ScoreKeypad';
import { SetupFields } from './SetupFields';
import { useRoundWriter } from './useRoundWriter';

const MARK_DIRTY = { shouldDirty: true };

interface RoundEditorProps {
  initialSetup: RoundSetup;
  /** Undefined for a new round. */
  round?: Round;
}

export function RoundEditor({ initialSetup, round }: RoundEditorProps) {
  const { t } = useTranslation(['passport', 'common']);
  const { DatePicker } = useServices();
  const isLargeText = useIsLargeText();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [changedSetup, setChangedSetup] = useState<RoundSetup | null>(null);
  const setup = changedSetup ?? initialSetup;
  const resolved = useResolvedSetup(setup, round);
  const { course, played } = resolved;
  const { refusalReason, isSaved, saveRound } = useRoundWriter(round);

  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createScoreFormSchema(played)),
    defaultValues: getInitialEntries(round),
  });
  const { isDirty, isSubmitting } = formState;
  const [playedOn, entryMode, holeScores] = useWatch({
    control,
    name: ['playedOn', 'entryMode', 'holeScores'],
  });

  const [selectedHoleNumber, setHoleNumber] = useState(1);
  const firstHoleNumber = getFirstHoleNumber(played.holesPlayed);
  const playedScores = getPlayedScores(holeScores, played);
  const isSelectedHolePlayed = playedScores[selectedHoleNumber - firstHoleNumber] !== undefined;
  const holeNumber = isSelectedHolePlayed ? selectedHoleNumber : firstHoleNumber;

  function changeScores(scores: HoleValues): void {
    setValue('holeScores', scores, MARK_DIRTY);
    // Brings the card into view. At large text it is taller than the screen.
    if (!isLargeText) scrollViewRef.current?.scrollToEnd();
  }

  function showMissingScore(): void {
    const number = entryMode === 'holes' ? findUnscoredHole(holeScores, played) : null;
    if (number === null) return;
    setHoleNumber(number);
    showErrorToast(t('form.missingScore', { number }));
  }

  const submitForm = handleSubmit(async (score) => {
    if (!course) return;
    const { clubId, clubName, name: courseName } = course;
    await saveRound({ ...played, ...score, clubId, clubName, courseName });
  }, showMissingScore);

  return (
    <Screen
      title={t(round ? 'round.edit' : 'logRound')}
      actions={
        <Button
          variant="primary"
          label={t('common:save')}
          disabled={!course || resolved.isLoading}
          isBusy={isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <ScreenScrollView ref={scrollViewRef}>
        {refusalReason !== undefined && (
          <Banner tone="bad" icon="alert-circle" message={refusalReason} />
        )}
        <CourseField
          title={course && formatCourseTitle(course)}
          onSelect={(selectedCourse) => setChangedSetup(createCourseSetup(selectedCourse))}
        />
        <SetupFields
          setup={setup}
          resolved={resolved}
          onChange={(changes) => setChangedSetup({ ...setup, ...changes })}
        />
        <DatePicker
          label={t('form.date')}
          value={playedOn}
          maxDate={getToday()}
          onChange={(date) => setValue('playedOn', date, MARK_DIRTY)}
        />
        <Section title={t('form.score')}>
          <RadioChips
            label={t('form.score')}
            options={entryModeSchema.options.map((value) => ({
              value,
              label: t(`form.entryModes.${value}`),
            }))}
            value={entryMode}
            onChange={(value) => setValue('entryMode', value, MARK_DIRTY)}
          />
          {entryMode === 'holes' ? (
            <CardTable
              rows={[createParRow(played.pars), createScoreRow(playedScores)]}
              firstHoleNumber={firstHoleNumber}
              hasGrandTotal={false}
              selection={{ number: holeNumber, onSelect: setHoleNumber }}
            />
          ) : (
            <FormTextField
              control={control}
              name="totalStrokes"
              label={t('form.total')}
              hint={t('form.totalHint')}
              invalidMessage={t('form.totalInvalid', getTotalStrokesLimits(played.holeCount))}
              inputMode="numeric"
              maxLength={3}
            />
          )}
        </Section>
      </ScreenScrollView>
      {entryMode === 'holes' && (
        <ScoreKeypad
          played={played}
          holeScores={holeScores}
          holeNumber={holeNumber}
          onChangeScores={changeScores}
          onSelectHole={setHoleNumber}
        />
      )}
      <DiscardGuard
        hasUnsavedChanges={(isDirty || changedSetup !== null) && !isSubmitting && !isSaved}
      />
    </Screen>
  );
}
