import { useCallback, useState, type PropsWithChildren } from 'react';

import { Dialog, type DialogContent } from '../components/Dialog';
import { createRequiredContext } from './createRequiredContext';

type Confirm = (content: DialogContent) => Promise<boolean>;

interface OpenDialog {
  content: DialogContent;
  resolve(isConfirmed: boolean): void;
}

const [DialogContext, useConfirm] = createRequiredContext<Confirm>('DialogContext');
export { useConfirm };

/** The app's one dialog. `useConfirm` returns a function that shows it and resolves with the answer. */
export function DialogProvider({ children }: PropsWithChildren) {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const confirm = useCallback<Confirm>((content) => new Promise((resolve) => setDialog({ content, resolve })), []);

  function handleAnswer(isConfirmed: boolean) {
    setDialog(null);
    dialog?.resolve(isConfirmed);
  }

  return (
    <DialogContext value={confirm}>
      {children}
      {dialog && <Dialog {...dialog.content} onAnswer={handleAnswer} />}
    </DialogContext>
  );
}
