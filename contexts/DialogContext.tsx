import { useCallback, useReducer, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Dialog, type DialogContent } from '../components/Dialog';
import { PendingCallContext, SlowCallOverlay } from '../components/SlowCallOverlay';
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

export function useConfirmDelete(): (content: { title: string; message: string }) => Promise<boolean> {
  const confirm = useConfirm();
  const { t } = useTranslation();
  return (content) => confirm({ ...content, confirmLabel: t('common.delete'), isDestructive: true });
}

/**
 * The app's one modal, since iOS cannot present two: a dialog, or else the slow-call spinner.
 * `useChoose` returns a function that shows a dialog and resolves with the choice, or null.
 */
export function DialogProvider({ children }: PropsWithChildren) {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const [callCount, changeCallCount] = useReducer((count: number, change: number) => count + change, 0);
  const choose = useCallback<Choose>((content) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setDialog({ content, resolve }));
  }, []);

  function handleAnswer(value: unknown) {
    setDialog(null);
    dialog?.resolve(value);
  }

  return (
    <DialogContext value={choose}>
      <PendingCallContext value={changeCallCount}>{children}</PendingCallContext>
      {callCount > 0 && !dialog && <SlowCallOverlay />}
      {dialog && <Dialog {...dialog.content} onAnswer={handleAnswer} />}
    </DialogContext>
  );
}
