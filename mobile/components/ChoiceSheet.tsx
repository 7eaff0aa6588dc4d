import type { PropsWithChildren } from 'react';
import { RadioChips } from './RadioChips';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value> extends PropsWithChildren {
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet of radio chips that closes on a choice. */
export function ChoiceSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
  children,
}: ChoiceSheetProps<Value>) {
  function selectValue(nextValue: Value): void {
    onChange(nextValue);
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <RadioChips label={title} options={options} value={value} onChange={selectValue} />
      {children}
    </Sheet>
  );
}
