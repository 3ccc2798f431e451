import { shiftReminders } from "./shift-reminders";

const mockScheduled = new Map();
jest.mock("expo-background-task", () => ({}));
jest.mock("expo-task-manager", () => ({}));
jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date" },
  getAllScheduledNotificationsAsync: async () => [...mockScheduled.values()],
  cancelScheduledNotificationAsync: async (id) => mockScheduled.delete(id),
  scheduleNotificationAsync: async (request) =>
    mockScheduled.set(request.identifier, request),
}));
const { setReminders } = jest.requireActual("~/platform/notifications");

const NOW = new Date("2030-03-05T12:00Z");
const on = (day, signedUp = true) => ({
  id: day,
  name: "Call night",
  place: null,
  start: `2030-03-${day}T20:00Z`,
  end: `2030-03-${day}T22:00Z`,
  signedUp,
});
const times = () =>
  [...mockScheduled.values()].map(
    ({ content, trigger }) =>
      `${content.data.campaignId} ${trigger.date.toISOString().slice(8, 13)}`,
  );

test("the phone reminds a day and an hour before, and forgets a shift that was left", async () => {
  await setReminders("other", shiftReminders([on("05")], NOW));
  await setReminders("ours", shiftReminders([on("12"), on("19", false)], NOW));
  expect(times()).toEqual(["other 05T19", "ours 11T20", "ours 12T19"]);
  await setReminders("ours", shiftReminders([on("12", false)], NOW));
  expect(times()).toEqual(["other 05T19"]);
});
