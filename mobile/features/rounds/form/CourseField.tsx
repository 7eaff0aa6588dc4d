import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardButton, Column, Icon, Row, Sheet, Text } from '../../../components';
import { CoursePicker } from './CoursePicker';
import type { CourseIdentity } from './roundSetup';

interface CourseFieldProps {
  title?: string;
  onSelect: (course: CourseIdentity) => void;
}

export function CourseField({ title, onSelect }: CourseFieldProps) {
  const { t } = useTranslation('passport');
  const [isOpen, setIsOpen] = useState(false);
  const label = title ?? t('picker.title');
  return (
    <>
      <CardButton label={label} hint={t('form.changeCourse')} onPress={() => setIsOpen(true)}>
        <Row>
          <Icon name="golf" size={18} color="accent" />
          <Column fill>
            <Text variant="bodyStrong">{label}</Text>
          </Column>
          <Icon name="chevron-down" color="secondary" />
        </Row>
      </CardButton>
      {isOpen && (
        <Sheet title={t('picker.title')} isFullHeight onClose={() => setIsOpen(false)}>
          <CoursePicker
            onSelect={(course) => {
              setIsOpen(false);
              onSelect(course);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
