import { useToast } from "../context/ToastContext";
import { useErrorText } from "./useErrorText";

export const useErrorToast = () => {
  const showToast = useToast();
  const getErrorText = useErrorText();
  return (error) => showToast(getErrorText(error), { isError: true });
};
