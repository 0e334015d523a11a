import { useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastContent } from '../components/Toast';
import { TOAST_DURATION_MS } from '../constants/timing';
import { createRequiredContext } from './createRequiredContext';

const [ToastContext, useShowToast] = createRequiredContext<(toast: ToastContent | null) => void>('ToastContext');
export { useShowToast };

/** The app's one toast. A new one replaces the last, and null hides it. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
