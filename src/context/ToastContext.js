import { createContext, useCallback, useContext, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import Toast from "../components/Toast";

const SUCCESS_DURATION_MS = 2200;
const ERROR_DURATION_MS = 5000;

const ToastContext = createContext(null);

/** @returns {(text: string, options?: { isError: boolean }) => void} */
export const useToast = () => useContext(ToastContext);

export const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
  const showToast = useCallback((text, options) => setToast({ text, ...options }), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => setToast(null),
      toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
};
