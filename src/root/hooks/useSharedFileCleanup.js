import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "../../context/ServicesContext";

/** Deletes expired share images and exports at launch and whenever the app's focus changes. */
export const useSharedFileCleanup = () => {
  const { fileSharing } = useServices();

  useEffect(() => {
    fileSharing.deleteExpiredFiles();
    return focusManager.subscribe(fileSharing.deleteExpiredFiles);
  }, [fileSharing]);
};
