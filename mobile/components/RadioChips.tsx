import { Chip, ChipGroup, type ChipProps } from './Chip';

interface RadioChipsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  chipStyle?: ChipProps['style'];
}

export function RadioChips<Value>({
  label,
  options,
  value,
  onChange,
  chipStyle,
}: RadioChipsProps<Value>) {
  return (
    <ChipGroup role="radiogroup" label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={chipStyle}
        />
      ))}
    </ChipGroup>
  );
}
