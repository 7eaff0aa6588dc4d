import { zodResolver } from '@hookform/resolvers/zod';
import {
  type BagClubFields,
  bagClubFieldsSchema,
  bagClubTypeSchema,
  MAX_BAG_MARKING_LENGTH,
  MAX_BAG_TEXT_LENGTH,
  MAX_LOFT_DEGREES,
} from '@marram/core';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Column, FormSheet, FormTextField, RadioChips, Row } from '../../components';
import { parseNumberInput } from '../../lib/numberInput';
import { useIsLargeText } from '../../lib/useIsLargeText';
import { DeleteClubButton } from './DeleteClubButton';

const formSchema = bagClubFieldsSchema.extend({
  loft: z
    .string()
    .transform((text) => parseNumberInput(text.replace(/°\s*$/, '')))
    .pipe(bagClubFieldsSchema.shape.loft),
});

function ClubFields({
  form: { control, setFocus },
}: {
  form: UseFormReturn<z.input<typeof formSchema>, unknown, BagClubFields>;
}) {
  const { t } = useTranslation('account');
  const { field: typeField } = useController({ control, name: 'type' });
  const isLargeText = useIsLargeText();
  const FieldPair = isLargeText ? Column : Row;
  const textInvalidMessage = t('bag.textInvalid', { count: MAX_BAG_TEXT_LENGTH });

  return (
    <>
      <RadioChips
        label={t('bag.type')}
        options={bagClubTypeSchema.options.map((value) => ({
          value,
          label: t(`bag.types.${value}`),
        }))}
        value={typeField.value}
        onChange={typeField.onChange}
        chipStyle={styles.typeChip}
      />
      <FormTextField
        control={control}
        name="brand"
        label={t('bag.brand')}
        hint={t('bag.brandHint')}
        invalidMessage={textInvalidMessage}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('model')}
      />
      <FormTextField
        control={control}
        name="model"
        label={t('bag.model')}
        hint={t('bag.modelHint')}
        invalidMessage={textInvalidMessage}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('marking')}
      />
      <FieldPair gap="lg" align="stretch">
        <Column fill={!isLargeText}>
          <FormTextField
            control={control}
            name="marking"
            label={t('bag.marking')}
            hint={t('bag.markingHint')}
            invalidMessage={t('bag.textInvalid', { count: MAX_BAG_MARKING_LENGTH })}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('loft')}
          />
        </Column>
        <Column fill={!isLargeText}>
          <FormTextField
            control={control}
            name="loft"
            label={t('bag.loft')}
            hint={t('bag.loftHint')}
            invalidMessage={t('bag.loftInvalid', { max: MAX_LOFT_DEGREES })}
            inputMode="decimal"
            enterKeyHint="done"
          />
        </Column>
      </FieldPair>
    </>
  );
}

interface BagClubSheetProps {
  title: string;
  initialFields: BagClubFields;
  onSave: (fields: BagClubFields) => void;
  onDelete?: () => void;
  onClose: () => void;
}

export function BagClubSheet({
  title,
  initialFields,
  onSave,
  onDelete,
  onClose,
}: BagClubSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...initialFields, loft: String(initialFields.loft ?? '') },
  });
  const { isDirty, isSubmitting } = form.formState;

  return (
    <FormSheet
      title={title}
      submitLabel={t('save')}
      isSubmitting={isSubmitting}
      hasUnsavedText={isDirty}
      onSubmit={form.handleSubmit(onSave)}
      onClose={onClose}
    >
      <ClubFields form={form} />
      {onDelete && <DeleteClubButton club={initialFields} onDelete={onDelete} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  typeChip: { flexGrow: 1, minWidth: '30%' },
});
