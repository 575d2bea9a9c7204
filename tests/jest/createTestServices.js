import { createFakePush } from "../../dev/fakes/createFakePush";
import { billing } from "../../src/services/billing";
import DatePicker from "../../src/services/DatePicker";

export const createMemoryStorage = () => {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    clear: async () => values.clear(),
  };
};

/** @returns {import("../../src/services").Services} */
export const createTestServices = (overrides) => ({
  apiUrl: "http://api.test",
  billing,
  chatFiles: { pickFile: jest.fn(), takeSharedFile: jest.fn() },
  DatePicker,
  deleteOrphanedFiles: jest.fn(),
  deleteTemporaryFiles: jest.fn(),
  encryptedStorage: createMemoryStorage(),
  fileSharing: { shareFile: jest.fn(), deleteExpiredFiles: jest.fn() },
  imagePicker: { pickImages: jest.fn() },
  links: {
    onReceive: () => () => {},
    openUrl: jest.fn(async () => {}),
    openSystemSettings: jest.fn(),
    shareText: jest.fn(async () => true),
  },
  passkeyBrowser: { requestGrant: jest.fn() },
  push: createFakePush(),
  secureStorage: createMemoryStorage(),
  ...overrides,
});
