import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_REPORT_DETAILS_LENGTH,
  type ReportInput,
  reportInputSchema,
  reportReasonSchema,
} from '@marram/core';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError, FormSheet, FormTextField, RadioChips, Section } from '../../components';
import { showErrorToast, showSuccessToast } from '../../lib/toast';

interface ReportSheetProps {
  title: string;
  /** Sends the report. A rejection is shown in a toast, and the sheet stays open. */
  onSubmit: (report: ReportInput) => Promise<unknown>;
  onClose: () => void;
}

export function ReportSheet({ title, onSubmit, onClose }: ReportSheetProps) {
  const { t } = useTranslation('club');
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(reportInputSchema.required()),
    defaultValues: { details: '' },
  });
  const reason = useController({ control, name: 'reason' });

  const sendReport = handleSubmit((report) =>
    onSubmit(report).then(() => {
      onClose();
      showSuccessToast(t('report.sent'));
    }, showErrorToast),
  );

  return (
    <FormSheet
      title={title}
      submitLabel={t('report.send')}
      isSubmitting={formState.isSubmitting}
      hasUnsavedText={formState.dirtyFields.details === true}
      onSubmit={sendReport}
      onClose={onClose}
    >
      <Section title={t('report.reasonLabel')}>
        <RadioChips
          label={t('report.reasonLabel')}
          options={reportReasonSchema.options.map((value) => ({
            value,
            label: t(`report.reasons.${value}`),
          }))}
          value={reason.field.value}
          onChange={reason.field.onChange}
        />
        {reason.fieldState.invalid && <FieldError message={t('report.reasonMissing')} />}
      </Section>
      <FormTextField
        control={control}
        name="details"
        label={t('report.detailsLabel')}
        hint={t('report.detailsHint')}
        invalidMessage={t('report.detailsInvalid', { max: MAX_REPORT_DETAILS_LENGTH })}
        multiline
        style={{ height: 88 }}
      />
    </FormSheet>
  );
}
