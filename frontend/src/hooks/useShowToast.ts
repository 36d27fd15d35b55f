import { createContext, use } from 'react';

export interface Toast {
  status: 'success' | 'warning' | 'danger';
  message: string;
}

export const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor');
  return showToast;
}
