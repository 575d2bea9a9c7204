let isCoverEnabled = false;

const updateCover = () => {
  document.body.style.filter = isCoverEnabled && document.hidden ? "blur(24px)" : "";
};

/** @type {import("../../src/services/deviceLock").DeviceLock} */
export const browserDeviceLock = {
  isAvailable: async () => true,
  authenticateOwner: async ({ promptMessage }) => window.confirm(promptMessage),
  setAppSwitcherCover: async (isCovered) => {
    isCoverEnabled = isCovered;
    document.addEventListener("visibilitychange", updateCover);
  },
};
