import { useState } from 'react';
import { Button, ConfirmDialog, type IconName } from '../../components';
import { showErrorToast } from '../../lib/toast';

interface ConfirmedActionProps {
  label: string;
  icon: IconName;
  title: string;
  message: string;
  /** A rejection is shown in a toast, and the dialog stays open. */
  onConfirm: () => Promise<unknown>;
}

/** A button that asks before it runs a destructive request. */
export function ConfirmedAction({ label, icon, title, message, onConfirm }: ConfirmedActionProps) {
  const [state, setState] = useState<'idle' | 'confirming' | 'busy'>('idle');

  async function runAction(): Promise<void> {
    setState('busy');
    try {
      await onConfirm();
      setState('idle');
    } catch (error) {
      showErrorToast(error);
      setState('confirming');
    }
  }

  return (
    <>
      <Button icon={icon} label={label} onPress={() => setState('confirming')} />
      {state !== 'idle' && (
        <ConfirmDialog
          title={title}
          message={message}
          confirmLabel={label}
          isBusy={state === 'busy'}
          onConfirm={() => void runAction()}
          onCancel={() => setState('idle')}
        />
      )}
    </>
  );
}
