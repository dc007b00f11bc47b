import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { createRequiredContext } from '../services/createRequiredContext';
import { Toast, type ToastProps } from './Toast';

const TOAST_DURATION_MS = { success: 3000, error: 6000 };

interface ToastController {
  /** Replaces the visible toast, if any. `tone` defaults to `success`. */
  showToast: (message: string, options?: { tone?: ToastProps['tone'] }) => void;
}

export const [ToastContext, useToast] = createRequiredContext<ToastController>('ToastContext');

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const controller = useMemo<ToastController>(
    () => ({
      showToast: (message, options) => setToast({ message, tone: options?.tone ?? 'success' }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controller}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}
