import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Chip, ChipGroup, IconButton, Row, Sheet, Text } from '../../../components';
import { formatHour } from '../format';
import { useTeeTimeSearch } from '../teeTimesSlice';

const FIRST_HOUR = 5;
const LAST_HOUR = 21;
const HOURS = Array.from({ length: LAST_HOUR - FIRST_HOUR + 1 }, (_, index) => FIRST_HOUR + index);

const PRESETS = [
  { name: 'any', fromHour: null, toHour: null },
  { name: 'early', fromHour: null, toHour: 8 },
  { name: 'morning', fromHour: 7, toHour: 11 },
  { name: 'midday', fromHour: 11, toHour: 14 },
  { name: 'afternoon', fromHour: 13, toHour: 16 },
  { name: 'twilight', fromHour: 15, toHour: null },
] as const;

interface HourStepperProps {
  label: string;
  /** In ascending order. Null is an open end. */
  choices: (number | null)[];
  hour: number | null;
  onChange: (hour: number | null) => void;
}

function HourStepper({ label, choices, hour, onChange }: HourStepperProps) {
  const { t } = useTranslation('teeTimes');

  function renderStepButton(step: -1 | 1) {
    const nextHour = choices[choices.indexOf(hour) + step];
    return (
      <IconButton
        icon={step < 0 ? 'remove' : 'add'}
        label={t(step < 0 ? 'window.earlier' : 'window.later', { label })}
        disabled={nextHour === undefined}
        onPress={() => onChange(nextHour ?? null)}
      />
    );
  }

  return (
    <Row wrap justify="space-between">
      <Text>{label}</Text>
      <Row>
        {renderStepButton(-1)}
        <Text variant="figure" align="center" aria-live="polite" style={styles.hour}>
          {hour === null ? t('window.noLimit') : formatHour(hour)}
        </Text>
        {renderStepButton(1)}
      </Row>
    </Row>
  );
}

export function WindowSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['teeTimes', 'common']);
  const { search, updateSearch } = useTeeTimeSearch();
  const { fromHour, toHour } = search;
  return (
    <Sheet title={t('window.title')} onClose={onClose}>
      <ChipGroup role="radiogroup" label={t('window.title')}>
        {PRESETS.map(({ name, ...hours }) => (
          <Chip
            key={name}
            role="radio"
            label={t(`window.${name}`)}
            isSelected={hours.fromHour === fromHour && hours.toHour === toHour}
            onPress={() => updateSearch(hours)}
          />
        ))}
      </ChipGroup>
      <HourStepper
        label={t('window.earliest')}
        choices={[null, ...HOURS.filter((hour) => toHour === null || hour < toHour)]}
        hour={fromHour}
        onChange={(hour) => updateSearch({ fromHour: hour })}
      />
      <HourStepper
        label={t('window.latest')}
        choices={[...HOURS.filter((hour) => fromHour === null || hour > fromHour), null]}
        hour={toHour}
        onChange={(hour) => updateSearch({ toHour: hour })}
      />
      <Button variant="primary" label={t('common:done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hour: { minWidth: 64 },
});
