import type { ReactNode } from 'react';

import { Button } from '@presentation/components/base/button';
import { Dialog } from '@presentation/components/overlays/dialog';
import type { ErrorText } from '@presentation/error-messages';

interface FailureDialogProps extends ErrorText {
  retryLabel: string;
  onRetry: () => void;
  onClose: () => void;
}

export function FailureDialog({
  title,
  message,
  retryLabel,
  onRetry,
  onClose,
}: FailureDialogProps): ReactNode {
  return (
    <Dialog artwork="error" title={title} message={message} onClose={onClose}>
      <Button label={retryLabel} onPress={onRetry} />
      <Button label="Close" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
