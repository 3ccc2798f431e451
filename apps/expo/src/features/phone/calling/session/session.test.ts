import { canOpenURL, openURL } from "expo-linking";

import { syncNow } from "~/features/platform/outbox";
import { outboxStore } from "~/features/platform/outbox/outbox-state";
import { useLiveState } from "~/lib/use-live";
import { inventCall, inventClaim } from "~/testing/invent-calls";
import { signInAs } from "~/testing/sign-in-as";
import { standInServer } from "~/testing/stand-in-server";
import { editResult } from "../sitting/draft";
import { withdrawCall } from "../sitting/holds";
import { saveAndNext } from "./finish-call";
import { placeCall } from "./place-call";
import { applyLiveChange, refreshCalls } from "./server-link";
import { editDraft, openKeptSitting } from "./sitting-store";

jest.mock("expo-linking", () => ({
  canOpenURL: jest.fn(() => Promise.resolve(false)),
  openURL: jest.fn(() => Promise.resolve(true)),
}));

const [ana, ben] = [inventCall(1, "Ana"), inventCall(2, "Ben")];

/** Opens a sitting as a new member, on a server that answers claims and nothing else. */
async function openSitting(member: string) {
  signInAs(member);
  const seen = standInServer(({ path }) =>
    path.includes("phone.next")
      ? [200, { result: { data: inventClaim([ana, ben]) } }]
      : "offline",
  );
  const store = openKeptSitting("bank");
  store.setState({ isOpen: true });
  await refreshCalls(store);
  return { store, seen };
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => {
  jest.clearAllTimers();
  jest.mocked(openURL).mockClear();
  useLiveState.setState({ trustedUntil: 0 });
});

test("Call tries the dialer though canOpenURL would say no, and logs nothing by itself", async () => {
  const { store, seen } = await openSitting("dials");
  await placeCall(store);
  await syncNow();
  expect(openURL).toHaveBeenCalledWith(`tel:${ana.phone}`);
  expect(canOpenURL).not.toHaveBeenCalled();
  expect(seen.map(({ path }) => path)).not.toContain("/attempts/batch");
});

test("with no dialer the caller is told to dial by hand, and the form is up", async () => {
  const { store } = await openSitting("tablet");
  jest.mocked(openURL).mockRejectedValueOnce(new Error("No activity found"));
  await placeCall(store);
  expect(store.getState().notice?.message).toMatch(/by hand/);
  expect(store.getState().sitting.calls[0]?.draft).toBeDefined();
});

test("an app killed during the call reopens on the same voter with the draft intact", async () => {
  const { store } = await openSitting("killed");
  await placeCall(store);
  editDraft(store, (draft) => editResult(draft, { notes: "Half a thought" }));
  expect(openKeptSitting("bank").getState().sitting.calls[0]).toMatchObject({
    phone: ana.phone,
    draft: { results: [{ notes: "Half a thought" }] },
  });
});

test("a result that the device cannot keep stays on screen, and a double tap saves it once", async () => {
  const { store } = await openSitting("full");
  const add = jest
    .spyOn(await outboxStore(), "add")
    .mockRejectedValueOnce(new Error("Disk full"));
  editDraft(store, (draft) => editResult(draft, { outcome: "no_answer" }));
  await saveAndNext(store);
  expect(store.getState()).toMatchObject({
    notice: { title: "Not saved" },
    sitting: { log: [] },
  });

  await Promise.all([saveAndNext(store), saveAndNext(store)]);
  expect(add).toHaveBeenCalledTimes(2);
  expect(store.getState().sitting.calls[0]?.phone).toBe(ben.phone);
});

test("after a silence Call asks first, and does not dial a number that was blocked meanwhile", async () => {
  const { store } = await openSitting("silent");
  standInServer(() => [
    200,
    { result: { data: { allowed: false, reason: "do_not_call" } } },
  ]);
  await placeCall(store);
  expect(openURL).not.toHaveBeenCalled();
  expect(store.getState().sitting.calls[0]).toMatchObject({
    phone: ana.phone,
    refusal: "do_not_call",
  });
});

test("a block is not undone by a claim that was already on its way", async () => {
  const { store } = await openSitting("overtaken");
  useLiveState.setState({ trustedUntil: Infinity });
  standInServer(({ path }) => {
    if (!path.includes("phone.next")) return "offline";
    applyLiveChange(store, (sitting) =>
      withdrawCall(sitting, ana.phone, "do_not_call"),
    );
    return [200, { result: { data: inventClaim([ana, ben]) } }];
  });
  await refreshCalls(store);
  await placeCall(store);
  expect(openURL).not.toHaveBeenCalled();
});
