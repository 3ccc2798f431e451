require("react-native-gesture-handler/jestSetup");

// Node has these, and Hermes, which runs the app on phones, does not.
for (const name of [
  "DisplayNames",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
  "supportedValuesOf",
])
  delete Intl[name];
delete Intl.DateTimeFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({
  getRandomValues: (array) => require("node:crypto").getRandomValues(array),
}));
jest.mock("~/platform/downloads-folder", () => ({ clearDownloads: jest.fn() }));
jest.mock("~/platform/notifications", () => ({
  enableNotifications: jest.fn(async () => undefined),
  raiseNotification: jest.fn(async () => undefined),
  setReminders: jest.fn(async () => undefined),
  clearReminders: jest.fn(async () => undefined),
  onNotificationTap: () => () => undefined,
}));
jest.mock("~/platform/wake", () => ({ onWake: () => () => undefined }));
