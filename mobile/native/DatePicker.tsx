import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform, StyleSheet } from 'react-native';
import { Button, LabeledControl } from '../components';
import type { DatePickerProps } from '../lib/services';
import { colors } from '../lib/theme';

/** The pickers work in the device's time zone, as moment does when it parses a plain date. */
function toPickerOptions({ value, minDate, maxDate, onChange }: DatePickerProps) {
  return {
    mode: 'date' as const,
    value: moment(value).toDate(),
    minimumDate: minDate === undefined ? undefined : moment(minDate).toDate(),
    maximumDate: maxDate === undefined ? undefined : moment(maxDate).endOf('day').toDate(),
    onValueChange: (_event: unknown, date: Date) => onChange(moment(date).format('YYYY-MM-DD')),
  };
}

/** iOS has an inline control that opens its own calendar. */
function InlineDatePicker(props: DatePickerProps) {
  return (
    <LabeledControl label={props.label}>
      <DateTimePicker
        {...toPickerOptions(props)}
        display="compact"
        themeVariant="dark"
        accentColor={colors.accent}
        accessibilityLabel={props.label}
        style={styles.inlinePicker}
      />
    </LabeledControl>
  );
}

/** Android has only a dialog. */
function DialogDatePicker(props: DatePickerProps) {
  const dateText = moment(props.value).format('ddd D MMM YYYY');
  return (
    <LabeledControl label={props.label}>
      <Button
        icon="calendar"
        label={dateText}
        aria-label={`${props.label}, ${dateText}`}
        onPress={() => DateTimePickerAndroid.open(toPickerOptions(props))}
        style={styles.dialogButton}
      />
    </LabeledControl>
  );
}

export const DatePicker = Platform.OS === 'ios' ? InlineDatePicker : DialogDatePicker;

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'flex-start' },
  dialogButton: { justifyContent: 'flex-start', backgroundColor: colors.card },
});
