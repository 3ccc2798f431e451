import { act, render, screen } from "@testing-library/react-native";

import { deviceStore } from "~/lib/device-store";
import { newId } from "~/lib/new-id";
import { endSession, useSession } from "~/lib/session";
import { signInAs } from "~/testing/sign-in-as";
import type { SeenRequest } from "~/testing/stand-in-server";
import { standInServer } from "~/testing/stand-in-server";
import { retryCapture, saveCapture, syncNow, UnsyncedBanner } from ".";
import { useOutboxState } from "./outbox-state";
import { retryDelay } from "./retry-delay";

jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });

const idsIn = ({ body }: SeenRequest) =>
  (body as any).attempts.map(({ id }: any) => id) as string[];
const acceptAll = () =>
  standInServer((request) => [200, { accepted: idsIn(request), rejected: [] }]);
const states = () =>
  useOutboxState.getState().captures.map(({ state }) => state);

async function logDoors(count: number): Promise<string[]> {
  const ids = Array.from({ length: count }, newId);
  for (const id of ids) {
    await saveCapture("attempt", {
      id,
      voterId: "v",
      assignmentId: "t",
      channel: "door",
      outcome: "talked",
      capturedAt: "2027-01-05T18:00:00Z",
    });
  }
  await syncNow();
  return ids;
}

beforeEach(() => {
  signInAs(newId());
  standInServer(() => "offline");
});

test("three doors logged offline show as 3 unsynced, and upload by themselves later", async () => {
  const ids = await logDoors(3);
  render(<UnsyncedBanner />);
  expect(screen.getByText("3 unsynced")).toBeOnTheScreen();
  const seen = acceptAll();
  await act(() => jest.advanceTimersByTimeAsync(5 * 60_000));
  expect(seen.map(idsIn)).toEqual([ids]);
  expect(screen.queryByText(/unsynced/)).toBeNull();
});

test("a long backlog goes in batches of fifty", async () => {
  await logDoors(120);
  const seen = acceptAll();
  await syncNow();
  expect(seen.map((request) => idsIn(request).length)).toEqual([50, 50, 20]);
});

test("a Wi-Fi sign-in page's 200 acknowledges nothing", async () => {
  standInServer(() => [200, "<html>Welcome to the library</html>"]);
  await logDoors(1);
  expect(states()).toEqual(["pending"]);
});

test("a capture that spoils its batch is kept with the reason, and the rest go through", async () => {
  const [, bad = ""] = await logDoors(3);
  standInServer((request) =>
    idsIn(request).includes(bad)
      ? [400, { message: "Notes are too long." }]
      : [200, { accepted: idsIn(request), rejected: [] }],
  );
  await syncNow();
  expect(states()).toEqual(["synced", "refused", "synced"]);
  expect(useOutboxState.getState().captures[1]?.reason).toBe(
    "Notes are too long.",
  );
  acceptAll();
  await retryCapture(bad);
  expect(states()).toEqual(["synced", "synced", "synced"]);
});

test("a 401 clears voter data but keeps the capture, which only its owner ever sends", async () => {
  signInAs("ana");
  deviceStore.set("held", ["Jo Ellen"]);
  const ids = await logDoors(1);
  standInServer(() => [401, { message: "Sign in again." }]);
  await syncNow();
  expect(useSession.getState().token).toBeNull();

  const seen = acceptAll();
  signInAs("ben");
  await syncNow();
  expect(seen).toEqual([]);
  expect(states()).toEqual([]);

  endSession();
  signInAs("ana");
  await syncNow();
  expect(seen.map((request) => [request.token, idsIn(request)])).toEqual([
    ["ana-token", ids],
  ]);
  expect(deviceStore.get("held")).toBeNull();
});

test("after a merge, the member who stays uploads what the other left waiting, and sees what was refused", async () => {
  signInAs("twin");
  const [refused = ""] = await logDoors(1);
  standInServer(() => [400, { message: "Notes are too long." }]);
  await syncNow();
  standInServer(() => "offline");
  const waiting = await logDoors(2);

  const seen = acceptAll();
  signInAs("kept", { formerMemberIds: ["twin-member"] });
  await syncNow();
  expect(seen.map((request) => [request.token, idsIn(request)])).toEqual([
    ["kept-token", waiting],
  ]);
  expect(states()).toEqual(["refused", "synced", "synced"]);
  expect(useOutboxState.getState().captures[0]?.id).toBe(refused);
});

test.each([429, 503])(
  "a %i keeps captures queued, and they upload by themselves later",
  async (status) => {
    standInServer(() => [status, { message: "Try again shortly." }]);
    await logDoors(2);
    expect(states()).toEqual(["pending", "pending"]);
    acceptAll();
    await jest.advanceTimersByTimeAsync(5 * 60_000);
    expect(states()).toEqual(["synced", "synced"]);
  },
);

test("a signature's verdict reaches the screen", async () => {
  const reply = { status: "valid", validCount: 2, threshold: 2 };
  standInServer(() => [200, reply]);
  await saveCapture("signature", {
    id: newId(),
    petitionId: "p",
    name: "Ana Ruiz",
    address: "12 Oak St",
    dob: "1980-02-03",
    signatureImage: "",
    capturedAt: "",
  });
  await syncNow();
  expect(useOutboxState.getState().captures).toMatchObject([
    { state: "synced", reply },
  ]);
});

test("retries back off to five minutes and no further", () => {
  expect([1, 2, 3, 9, 5000].map((failures) => retryDelay(failures, 0))).toEqual(
    [2000, 4000, 8000, 300_000, 300_000],
  );
});
