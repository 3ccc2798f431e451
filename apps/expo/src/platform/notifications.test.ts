import { registerTaskAsync } from "expo-background-task";

import { storage } from "./storage";

/** What expo-notifications' permission modules report before the prompt, and after one refusal. */
const SYSTEMS = {
  "Android 13": {
    unasked: { status: "denied", canAskAgain: true },
    refused: { status: "denied", canAskAgain: true },
  },
  iOS: {
    unasked: { status: "undetermined", canAskAgain: true },
    refused: { status: "denied", canAskAgain: false },
  },
};

const mockPhone = { permission: {}, answer: {}, prompts: 0 };
jest.mock("expo-background-task", () => ({ registerTaskAsync: jest.fn() }));
jest.mock("expo-task-manager", () => ({}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({
    granted: false,
    ...mockPhone.permission,
  }),
  requestPermissionsAsync: async () => {
    mockPhone.prompts++;
    mockPhone.permission = mockPhone.answer;
    return { granted: false, ...mockPhone.permission };
  },
}));
const { enableNotifications } = jest.requireActual("./notifications");

describe.each(Object.entries(SYSTEMS))("on %s", (_, { unasked, refused }) => {
  test.each([
    ["allows them", { status: "granted", granted: true }, true],
    ["refuses them", refused, false],
  ])(
    "a volunteer who %s is asked about notifications once",
    async (_, answer, isChecking) => {
      storage.keys().forEach(storage.remove);
      jest.clearAllMocks();
      Object.assign(mockPhone, { permission: unasked, answer, prompts: 0 });
      // Home and its shifts both ask as it opens.
      await Promise.all([enableNotifications(), enableNotifications()]);
      await enableNotifications();
      expect(mockPhone.prompts).toBe(1);
      expect(jest.mocked(registerTaskAsync).mock.calls.length > 0).toBe(
        isChecking,
      );
    },
  );
});
