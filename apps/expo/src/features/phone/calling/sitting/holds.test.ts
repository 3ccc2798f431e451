import type { Call } from "@field/validators/phone/calling";

import { inventCall, inventClaim } from "~/testing/invent-calls";
import { draftOf, editResult } from "./draft";
import { isClearToDial, receiveClaim, releaseHolds } from "./holds";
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

test("a lost hold takes away an untouched call, but never a draft", () => {
  expect(order(receive(holding, ben))).toEqual(["Ben"]);
  const [kept] = receive(underWay, ben).calls;
  expect(kept?.draft).toEqual(draft);
  expect(isClearToDial(kept!, Date.now())).toBe(false);
});

test("an undone call that the server draws again is still one call, with its notes", () => {
  const logged = logCall(underWay, ana, draft, "");
  const sitting = receive(undoCall(logged, logged.log[0]!), ben, {
    ...ana,
    id: "drawn again",
  });
  expect(order(sitting)).toEqual(["Ana", "Ben"]);
  expect(sitting.calls[0]?.draft?.results).toMatchObject([
    { outcome: null, notes: "Hello" },
  ]);
  expect(sitting.calls[0]?.draft?.results[0]?.id).not.toBe(
    draft.results[0]?.id,
  );
});

test("a second Undo does not take back the call before", () => {
  const at = new Date().toISOString();
  const both = logCall(logCall(holding, ben, draft, at), ana, draft, at);
  expect(lastCall(both, Date.now())?.phone).toBe(ana.phone);
  expect(lastCall(undoCall(both, both.log[0]!), Date.now())).toBeUndefined();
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
  const now = Date.now();
  expect(isClearToDial(ana, now)).toBe(true);
  expect(
    isClearToDial({ ...ana, hoursEndAt: new Date(now).toISOString() }, now),
  ).toBe(false);
});

test("holds are judged by the server's clock when the device's is a day behind", () => {
  const serverTime = new Date(Date.now() + 86_400_000).toISOString();
  const sitting = receiveClaim(
    NEW_SITTING,
    { ...inventClaim([ana]), serverTime },
    Date.now(),
  );
  expect(isClearToDial(ana, serverNow(sitting))).toBe(false);
});
