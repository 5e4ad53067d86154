import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useState,
} from "react";
import { AccessibilityInfo } from "react-native";

import { useRequiredContext } from "../../contexts/useRequiredContext";
import { type Toast, ToastView } from "./ToastView";

const TOAST_DURATION_MS = 4000;
export const UNDO_TOAST_DURATION_MS = 8000;

type SetToast = (toast: Toast | null) => void;

const ToastContext = createContext<SetToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.onUndo ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function undoAction(): void {
    setToast(null);
    toast?.onUndo?.();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView {...toast} onUndo={toast.onUndo && undoAction} />}
    </ToastContext>
  );
}

export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, "ToastContext");
}

export function useDismissToastOnMount(): void {
  const setToast = useRequiredContext(ToastContext, "ToastContext");
  useLayoutEffect(() => setToast(null), [setToast]);
}
