import { readLaunchParameter } from "./launchParameters";

const listeners = new Set();

/** Delivers url as the system does to a running app. */
export const deliverLink = (url) => listeners.forEach((listener) => listener(url));

/** @type {import("../../src/services/links").Links} */
export const browserLinks = {
  onReceive: (listener) => {
    const launchUrl = readLaunchParameter("link", { isSingleUse: true });
    if (launchUrl) listener(launchUrl);
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  openUrl: async (url) => window.open(url),
  openSystemSettings: async () => window.alert("A phone opens its settings here."),
  shareText: async (text) => {
    await navigator.clipboard.writeText(text);
    window.alert("A phone opens its share sheet here. The text was copied instead.");
    return true;
  },
};
