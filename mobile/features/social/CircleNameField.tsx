import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components';

interface CircleNameFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function CircleNameField<Values extends FieldValues>(props: CircleNameFieldProps<Values>) {
  const { t } = useTranslation('social');
  return (
    <FormTextField
      label={t('circle.nameLabel')}
      hint={t('circle.nameHint')}
      invalidMessage={t('circle.nameInvalid')}
      autoCapitalize="words"
      enterKeyHint="done"
      {...props}
    />
  );
}
