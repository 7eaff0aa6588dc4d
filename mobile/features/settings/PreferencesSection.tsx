import { distanceUnitSchema, genderSchema, lengthUnitSchema } from '@marram/core';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RadioChips, Row, Section, Text } from '../../components';
import { preferencesChanged, usePreferences } from '../../lib/preferences';
import { useAppDispatch } from '../../lib/store';

function PreferenceRow<Value>(props: ComponentProps<typeof RadioChips<Value>>) {
  return (
    <Row wrap justify="space-between">
      <Text style={styles.label}>{props.label}</Text>
      <RadioChips chipStyle={styles.chip} {...props} />
    </Row>
  );
}

export function PreferencesSection() {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const preferences = usePreferences();
  return (
    <Section title={t('settings.units')}>
      <PreferenceRow
        label={t('settings.distanceUnit')}
        options={distanceUnitSchema.options.map((value) => ({
          value,
          label: t(`common:unitNames.${value}`),
        }))}
        value={preferences.distanceUnit}
        onChange={(distanceUnit) => dispatch(preferencesChanged({ distanceUnit }))}
      />
      <PreferenceRow
        label={t('settings.lengthUnit')}
        options={lengthUnitSchema.options.map((value) => ({
          value,
          label: t(`common:unitNames.${value}`),
        }))}
        value={preferences.lengthUnit}
        onChange={(lengthUnit) => dispatch(preferencesChanged({ lengthUnit }))}
      />
      <PreferenceRow
        label={t('settings.gender')}
        options={genderSchema.options.map((value) => ({
          value,
          label: t(`common:genders.${value}`),
        }))}
        value={preferences.gender}
        onChange={(gender) => dispatch(preferencesChanged({ gender }))}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  // Equal widths make all rows wrap together on a narrow screen.
  label: { minWidth: 120 },
  chip: { minWidth: 102 },
});
