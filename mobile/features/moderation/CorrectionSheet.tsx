import { zodResolver } from '@hookform/resolvers/zod';
import {
  CORRECTION_LENGTH,
  type CorrectionInput,
  correctionInputSchema,
  correctionTopicSchema,
} from '@marram/core';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormTextField, RadioChips, Section } from '../../components';
import { showErrorToast, showSuccessToast } from '../../lib/toast';
import { useSuggestCorrectionMutation } from './moderationApi';

interface CorrectionSheetProps {
  clubId: string;
  courseId?: string;
  onClose: () => void;
}

export function CorrectionSheet({ clubId, courseId, onClose }: CorrectionSheetProps) {
  const { t } = useTranslation('club');
  const [suggestCorrection] = useSuggestCorrectionMutation();
  const { control, formState, handleSubmit } = useForm<CorrectionInput>({
    resolver: zodResolver(correctionInputSchema),
    defaultValues: { clubId, courseId, topic: courseId ? 'scorecard' : 'details', text: '' },
  });
  const topic = useController({ control, name: 'topic' });

  const sendCorrection = handleSubmit(async (correction) => {
    const { error } = await suggestCorrection(correction);
    if (error) return showErrorToast(error);
    onClose();
    showSuccessToast(t('correction.sent'));
  });

  return (
    <FormSheet
      title={t('correction.title')}
      submitLabel={t('correction.send')}
      isSubmitting={formState.isSubmitting}
      hasUnsavedText={formState.dirtyFields.text === true}
      onSubmit={sendCorrection}
      onClose={onClose}
    >
      <Section title={t('correction.topicLabel')}>
        <RadioChips
          label={t('correction.topicLabel')}
          options={correctionTopicSchema.options.map((value) => ({
            value,
            label: t(`correction.topics.${value}`),
          }))}
          value={topic.field.value}
          onChange={topic.field.onChange}
        />
      </Section>
      <FormTextField
        control={control}
        name="text"
        label={t('correction.textLabel')}
        hint={t('correction.textHint')}
        invalidMessage={t('correction.textInvalid', CORRECTION_LENGTH)}
        multiline
        style={{ height: 112 }}
      />
    </FormSheet>
  );
}
