import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast({ message, tone, onUndo, actionLabel, onAction })`. */
export const useToast = () => useContext(ToastContext);
