import { LabeledControl } from '@marram/mobile/components/LabeledControl';
import type { DatePickerProps } from '@marram/mobile/lib/services';
import { colors, fonts, radius } from '@marram/mobile/lib/theme';
import { type CSSProperties, useState } from 'react';

const INPUT_STYLE: CSSProperties = {
  minHeight: 46,
  padding: '0 14px',
  border: `1px solid ${colors.line}`,
  borderRadius: radius.button,
  background: colors.card,
  color: colors.text,
  colorScheme: 'dark',
  font: `15px ${fonts.regular}`,
};

/** Like the phones' pickers, it reports only dates within the range. */
export function BrowserDatePicker({ label, value, minDate, maxDate, onChange }: DatePickerProps) {
  const [invalidText, setInvalidText] = useState<string | null>(null);
  return (
    <LabeledControl label={label}>
      <input
        type="date"
        required
        aria-label={label}
        value={invalidText ?? value}
        min={minDate}
        max={maxDate}
        onChange={({ target }) => {
          setInvalidText(target.validity.valid ? null : target.value);
          if (target.validity.valid) onChange(target.value);
        }}
        onBlur={() => setInvalidText(null)}
        style={INPUT_STYLE}
      />
    </LabeledControl>
  );
}
