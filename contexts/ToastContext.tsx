import { useEffect, useState, type PropsWithChildren } from 'react';

import { Toast, type ToastContent } from '../components/Toast';
import { ToastPositionContext, type ToastPosition } from '../components/toastPosition';
import { TOAST_DURATION_MS } from '../constants/timing';
import { announceMessage } from '../lib/device/screenReader';
import { createRequiredContext } from './createRequiredContext';

const [ToastContext, useShowToast] = createRequiredContext<(toast: ToastContent | null) => void>('ToastContext');
export { useShowToast };

/** The app's one toast. A new one replaces the last, and null hides it. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [position, setPosition] = useState<ToastPosition>('bottom');

  useEffect(() => {
    if (!toast) return;
    announceMessage(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <ToastPositionContext value={setPosition}>{children}</ToastPositionContext>
      {toast && <Toast {...toast} position={position} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
