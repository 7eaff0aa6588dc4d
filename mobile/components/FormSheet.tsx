import { type PropsWithChildren, useState } from 'react';
import { Button } from './Button';
import { DiscardDialog } from './DiscardGuard';
import { Sheet } from './Sheet';

interface FormSheetProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  isSubmitting: boolean;
  hasUnsavedText: boolean;
  onSubmit: () => Promise<void>;
  onClose: () => void;
}

/** A sheet with a submit button. It asks before it discards typed text. */
export function FormSheet({
  title,
  submitLabel,
  isSubmitting,
  hasUnsavedText,
  onSubmit,
  onClose,
  children,
}: FormSheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={hasUnsavedText ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <Button
          variant="primary"
          label={submitLabel}
          isBusy={isSubmitting}
          onPress={() => void onSubmit()}
        />
      }
    >
      {children}
      {isConfirmingDiscard && (
        <DiscardDialog onConfirm={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}
