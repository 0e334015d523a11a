import { useCallback, useState, type PropsWithChildren } from 'react';

import { Dialog, type DialogContent } from '../components/Dialog';
import { createRequiredContext } from './createRequiredContext';

type Choose = <Value>(content: DialogContent<Value>) => Promise<Value | null>;
type Confirm = (content: Omit<DialogContent<true>, 'choices'> & { confirmLabel: string }) => Promise<boolean>;

interface OpenDialog {
  content: DialogContent<unknown>;
  resolve(value: unknown): void;
}

const [DialogContext, useChoose] = createRequiredContext<Choose>('DialogContext');
export { useChoose };

/** `useChoose` for a yes-or-no question. */
export function useConfirm(): Confirm {
  const choose = useChoose();
  return useCallback<Confirm>(
    async ({ confirmLabel, ...content }) =>
      (await choose({ ...content, choices: [{ value: true, label: confirmLabel }] })) ?? false,
    [choose],
  );
}

/** The app's one dialog. `useChoose` returns a function that shows it and resolves with the choice, or null. */
export function DialogProvider({ children }: PropsWithChildren) {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const choose = useCallback<Choose>((content) => new Promise((resolve) => setDialog({ content, resolve })), []);

  function handleAnswer(value: unknown) {
    setDialog(null);
    dialog?.resolve(value);
  }

  return (
    <DialogContext value={choose}>
      {children}
      {dialog && <Dialog {...dialog.content} onAnswer={handleAnswer} />}
    </DialogContext>
  );
}
