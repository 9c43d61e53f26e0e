import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import Toast from './Toast';
import { ToastContext } from './useToast';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.onUndo || toast.onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
};

export default ToastProvider;
