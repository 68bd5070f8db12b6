import type { ReactNode } from 'react';

import { Button } from '@presentation/components/base/button';

import { Dialog } from './dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Also called before `onConfirm`. */
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog title={title} message={message} onClose={onClose}>
      <Button
        label={confirmLabel}
        variant="destructive"
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
