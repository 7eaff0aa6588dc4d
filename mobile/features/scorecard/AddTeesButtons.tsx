import type { CourseLayout } from '@marram/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components';

interface AddTeesButtonsProps extends Pick<ButtonProps, 'variant'> {
  layout: CourseLayout;
  /** Called before the form opens. */
  onPress?: () => void;
}

/** A tee set belongs to one course, so two nines get a button each. */
export function AddTeesButtons({ layout: { cards }, variant, onPress }: AddTeesButtonsProps) {
  const { t } = useTranslation('scorecard');
  return cards.map(({ course }) => (
    <Button
      key={course.id}
      variant={variant}
      icon="add"
      label={cards.length > 1 ? t('gaps.addForNine', { name: course.name }) : t('gaps.add')}
      onPress={() => {
        onPress?.();
        router.push({ pathname: '/tee-set', params: { courseId: course.id } });
      }}
    />
  ));
}
