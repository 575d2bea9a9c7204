import { useServices } from "../context/ServicesContext";
import { useErrorToast } from "./useErrorToast";

/** Returns a function that opens the system's share sheet, and resolves to whether text was shared. */
export const useShareText = () => {
  const { links } = useServices();
  const showError = useErrorToast();
  return async (text) => {
    try {
      return await links.shareText(text);
    } catch (error) {
      showError(error);
      return false;
    }
  };
};
