import { zodResolver } from '@hookform/resolvers/zod';
import {
  type BagClubFields,
  bagClubFieldsSchema,
  bagClubTypeSchema,
  MAX_BAG_MARKING_LENGTH,
  MAX_BAG_TEXT_LENGTH,
  MAX_LOFT_DEGREES,
} from '@marram/core';
import { useState } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  Column,
  ConfirmDialog,
  DiscardDialog,
  FormTextField,
  IconButton,
  RadioChips,
  Row,
  Sheet,
} from '../../components';
import { useIsLargeText } from '../../lib/useIsLargeText';
import { formatClubTitle } from './bagLabels';

/** The decimal keypad has a comma in many locales. */
function parseLoft(text: string): number | null {
  return text === '' ? null : Number(text.replace(',', '.').replace(/°$/, ''));
}

const formSchema = bagClubFieldsSchema.extend({
  loft: z.string().trim().transform(parseLoft).pipe(bagClubFieldsSchema.shape.loft),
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
  const { t } = useTranslation(['account', 'common']);
  const [openDialog, setOpenDialog] = useState<'discard' | 'delete' | null>(null);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...initialFields, loft: String(initialFields.loft ?? '') },
  });
  const { isDirty } = form.formState;
  const closeDialog = () => setOpenDialog(null);

  return (
    <Sheet
      title={title}
      headerAction={
        onDelete && (
          <IconButton
            icon="trash"
            color="bad"
            label={t('bag.delete')}
            onPress={() => setOpenDialog('delete')}
          />
        )
      }
      footer={
        <Button
          variant="primary"
          label={t('common:save')}
          onPress={() => void form.handleSubmit(onSave)()}
        />
      }
      onClose={isDirty ? () => setOpenDialog('discard') : onClose}
    >
      <ClubFields form={form} />
      {openDialog === 'discard' && <DiscardDialog onConfirm={onClose} onCancel={closeDialog} />}
      {openDialog === 'delete' && onDelete && (
        <ConfirmDialog
          title={t('bag.deleteTitle')}
          message={t('bag.deleteMessage', { title: formatClubTitle(initialFields) })}
          confirmLabel={t('common:delete')}
          onConfirm={onDelete}
          onCancel={closeDialog}
        />
      )}
    </Sheet>
  );
}
