import type { Call } from "@field/validators/phone/calling";

import { inventCall, inventClaim } from "~/testing/invent-calls";
import { draftOf, editResult } from "./draft";
import {
  isHeld,
  receiveBankChange,
  receiveClaim,
  refusalOf,
  releaseHolds,
  withdrawCall,
} from "./holds";
import type { Sitting } from "./sitting";
import { changeCall, NEW_SITTING, serverNow } from "./sitting";
import { lastCall, logCall, skipCall, undoCall } from "./steps";

const [ana, ben, cy] = [
  inventCall(1, "Ana"),
  inventCall(2, "Ben"),
  inventCall(3, "Cy"),
];
const receive = (sitting: Sitting, ...calls: Call[]) =>
  receiveClaim(sitting, inventClaim(calls), Date.now());
const order = (sitting: Sitting) =>
  sitting.calls.map(({ voters }) => voters[0]?.id);
const refusal = (sitting: Sitting, now = Date.now()) =>
  refusalOf(sitting, sitting.calls[0]!, now);

const holding = receive(NEW_SITTING, ana, ben, cy);
const draft = editResult(draftOf(ana, "v1"), {
  outcome: "talked",
  notes: "Hello",
});
const underWay = changeCall(holding, ana.phone, { draft });

test("the call on screen stays there when the server's order changes", () => {
  expect(order(receive(holding, cy, ben, ana))).toEqual(["Ana", "Cy", "Ben"]);
});

test("a reply that was already on its way does not bring back a logged or skipped call", () => {
  const moved = skipCall(logCall(underWay, ana, draft, ""), ben);
  expect(order(receive(moved, ana, ben, cy))).toEqual(["Cy"]);
});

test("a lost hold takes away spares, but never the voter on screen, who may have been dialled by hand", () => {
  expect(order(receive(holding, ben))).toEqual(["Ana", "Ben"]);
  const [kept] = receive(underWay, ben).calls;
  expect(kept?.draft).toEqual(draft);
  expect(isHeld(kept!, Date.now())).toBe(false);
});

test("a block drops a spare, and stops the call on screen until it is offered again", () => {
  expect(order(withdrawCall(holding, ben.phone, "do_not_call"))).toEqual([
    "Ana",
    "Cy",
  ]);
  const blocked = withdrawCall(holding, ana.phone, "do_not_call");
  expect(refusal(receive(blocked, ben))).toBe("do_not_call");
  expect(refusal(receive(blocked, ana))).toBeUndefined();
});

test("a pause stops the call on screen, and resuming does not bring its hold back", () => {
  const paused = receiveBankChange(holding, {
    status: "paused",
    callingHours: null,
  });
  expect([order(paused), refusal(paused)]).toEqual([["Ana"], "paused"]);
  const resumed = receiveBankChange(paused, {
    status: "open",
    callingHours: null,
  });
  expect(isHeld(resumed.calls[0]!, Date.now())).toBe(false);
});

test("an undone call that the server draws again is still one call, with its notes", () => {
  const logged = logCall(underWay, ana, draft, "");
  const sitting = receive(undoCall(logged, logged.log[0]!, ["undo"]), ben, {
    ...ana,
    id: "drawn again",
  });
  expect(order(sitting)).toEqual(["Ana", "Ben"]);
  expect(sitting.calls[0]?.draft?.results).toMatchObject([
    { outcome: null, notes: "Hello", supersedes: "undo" },
  ]);
  expect(sitting.calls[0]?.draft?.results[0]?.id).not.toBe(
    draft.results[0]?.id,
  );
});

test("a second Undo does not take back the call before", () => {
  const at = new Date().toISOString();
  const both = logCall(logCall(holding, ben, draft, at), ana, draft, at);
  expect(lastCall(both, Date.now())?.phone).toBe(ana.phone);
  expect(
    lastCall(undoCall(both, both.log[0]!, ["undo"]), Date.now()),
  ).toBeUndefined();
});

test("an edited script reaches the next call and not the one under way", () => {
  const sitting = receiveClaim(
    underWay,
    inventClaim([ana, ben], "v2"),
    Date.now(),
  );
  expect(
    sitting.calls.map(
      (call) => draftOf(call, sitting.scriptVersionId).scriptVersionId,
    ),
  ).toEqual(["v1", "v2"]);
});

test("leaving keeps only the call under way", () => {
  expect(order(releaseHolds(underWay))).toEqual(["Ana"]);
});

test("the end of calling hours stops a dial that the hold would allow", () => {
  const daytime = receiveBankChange(holding, {
    status: "open",
    callingHours: { from: "09:00", until: "21:00" },
  });
  expect(refusal(daytime, Date.parse("2026-10-07T01:59:00Z"))).toBeUndefined();
  expect(refusal(daytime, Date.parse("2026-10-07T02:00:00Z"))).toBe(
    "outside_hours",
  );
});

test("holds are judged by the server's clock when the device's is a day behind", () => {
  const serverTime = new Date(Date.now() + 86_400_000).toISOString();
  const sitting = receiveClaim(
    NEW_SITTING,
    { ...inventClaim([ana]), serverTime },
    Date.now(),
  );
  expect(isHeld(ana, serverNow(sitting))).toBe(false);
});
