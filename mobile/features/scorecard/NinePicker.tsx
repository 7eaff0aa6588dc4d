import { type CourseSelection, listNines, type Scorecard } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { Column, LabeledControl, RadioChips } from '../../components';

interface NinePickerProps {
  scorecard: Scorecard;
  selection: CourseSelection;
  onChange: (selection: CourseSelection) => void;
}

/** Makes an 18 from a nine. It renders nothing for any other course. */
export function NinePicker({ scorecard, selection, onChange }: NinePickerProps) {
  const { t } = useTranslation('scorecard');
  const { courseId, secondCourseId } = selection;
  const nines = listNines(scorecard).map(({ course }) => ({
    value: course.id,
    label: course.name,
  }));
  if (!nines.some(({ value }) => value === courseId)) return null;

  const selectSecondNine = (id: string | null) => onChange({ courseId, secondCourseId: id });
  if (nines.length === 1) {
    return (
      <RadioChips
        label={t('nines.loops')}
        options={[
          { value: null, label: t('nines.once') },
          { value: courseId, label: t('nines.twice') },
        ]}
        value={secondCourseId}
        onChange={selectSecondNine}
      />
    );
  }
  return (
    <Column gap="md">
      <LabeledControl label={t('nines.first')}>
        <RadioChips
          label={t('nines.first')}
          options={nines}
          value={courseId}
          onChange={(id) => onChange({ courseId: id, secondCourseId })}
        />
      </LabeledControl>
      <LabeledControl label={t('nines.second')}>
        <RadioChips
          label={t('nines.second')}
          options={[...nines, { value: null, label: t('nines.none') }]}
          value={secondCourseId}
          onChange={selectSecondNine}
        />
      </LabeledControl>
    </Column>
  );
}
