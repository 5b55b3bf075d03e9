import { Portal } from '@rn-primitives/portal';
import { useCallback, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastStack, type ToastOptions } from '@/components/ui/Toast';
import { playHaptic } from '@/utils/haptics';
import { createRequiredContext } from './create-required-context';

export const TOAST_PORTAL_HOST = 'toasts';
const MAX_VISIBLE_COUNT = 2;

const [ToastContext, useToast] =
  createRequiredContext<(toast: ToastOptions) => void>('ToastContext');
export { useToast };

export function ToastProvider({ children }: PropsWithChildren) {
  const [toasts, setToasts] = useState<ToastOptions[]>([]);

  const dismissToast = useCallback((toast: ToastOptions) => {
    setToasts((current) => current.filter((candidate) => candidate !== toast));
  }, []);

  const showToast = useCallback((toast: ToastOptions) => {
    if (toast.tone === 'error') playHaptic('error');
    AccessibilityInfo.announceForAccessibility(toast.message);
    setToasts((current) =>
      [...current.filter(({ message }) => message !== toast.message), toast].slice(
        -MAX_VISIBLE_COUNT,
      ),
    );
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      <Portal name="toasts" hostName={TOAST_PORTAL_HOST}>
        <ToastStack key="toasts" toasts={toasts} onDismiss={dismissToast} />
      </Portal>
    </ToastContext>
  );
}
