import ConfirmSheet from "../components/ConfirmSheet";
import { useSheet } from "../context/SheetContext";
import { useErrorToast } from "./useErrorToast";

/**
 * Returns a function that shows a ConfirmSheet with sheetProps and then runs mutation with its
 * argument. It shows a failure as a toast, and resolves to whether the mutation succeeded.
 */
export const useConfirmedMutation = (mutation, sheetProps) => {
  const showSheet = useSheet();
  const showError = useErrorToast();

  return async (variables) => {
    if (!(await showSheet(ConfirmSheet, sheetProps))) return false;
    try {
      await mutation.mutateAsync(variables);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
};
