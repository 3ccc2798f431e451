import { inventCall, SCRIPT } from "~/testing/invent-calls";
import {
  addVoter,
  callerActivity,
  chooseVoter,
  draftOf,
  draftProblem,
  editResult,
  wouldMoveEntries,
} from "./draft";
import type { Result } from "./result";
import type { Draft } from "./sitting";
import { toCaptures } from "./to-captures";

const call = inventCall(1, "Ana", "Ben");
const context = {
  assignmentId: "bank",
  phone: call.phone,
  capturedAt: "2026-10-01T18:00:00.000Z",
};
const blank = draftOf(call, "v1");
const talk = editResult(blank, {
  answers: { vote: "Yes", help: ["Donate"] },
  support: 5,
  quality: true,
  notes: " Keen ",
});
const captures = (draft: Draft, replaces: Result[] = []) =>
  toCaptures(draft, SCRIPT.questions, replaces, context);

test("an answer implies Talked, and the capture names the number and the script's version", () => {
  expect(captures(talk)).toMatchObject([
    {
      voterId: "Ana",
      outcome: "talked",
      quality: true,
      support: 5,
      notes: "Keen",
      phone: call.phone,
      scriptVersionId: "v1",
    },
  ]);
});

test("quality goes only with Talked, and answers only with someone reached", () => {
  const [refused] = captures(editResult(talk, { outcome: "refused" }));
  const [missed] = captures(editResult(talk, { outcome: "no_answer" }));
  expect([refused?.quality, refused?.support]).toEqual([undefined, 5]);
  expect([missed?.answers, missed?.support, missed?.notes]).toEqual([
    undefined,
    undefined,
    "Keen",
  ]);
});

test("answers and support are kept with Do not call", () => {
  expect(captures(editResult(talk, { outcome: "do_not_call" }))).toMatchObject([
    { outcome: "do_not_call", answers: { vote: "Yes" }, support: 5 },
  ]);
});

test("choosing someone else needs a question only once something is entered", () => {
  expect(
    [blank, talk, addVoter(talk, "Ben")].map((draft) =>
      wouldMoveEntries(draft, "Ben"),
    ),
  ).toEqual([false, true, false]);
});

test("what was entered goes to whoever turns out to have answered", () => {
  expect(captures(chooseVoter(talk, "Ben"))).toMatchObject([
    { voterId: "Ben", notes: "Keen" },
  ]);
});

test("two people on one call each get a result, but a miss is logged once", () => {
  const both = (draft: Draft, outcome: Result["outcome"]) =>
    captures(editResult(addVoter(draft, "Ben"), { outcome }));
  expect(both(talk, "refused").map(({ outcome }) => outcome)).toEqual([
    "talked",
    "refused",
  ]);
  expect(
    both(editResult(blank, { outcome: "busy" }), "no_answer"),
  ).toHaveLength(1);
});

test("a correction supersedes the same person's result, and undoes one given to the wrong person", () => {
  const old = { ...talk.results[0]!, id: "old" };
  expect(captures(talk, [old])).toMatchObject([
    { outcome: "talked", supersedes: "old" },
  ]);
  expect(captures(chooseVoter(talk, "Ben"), [old])).toMatchObject([
    { voterId: "Ana", outcome: null, supersedes: "old" },
    { voterId: "Ben", outcome: "talked", supersedes: undefined },
  ]);
});

test("saving needs an outcome for everyone with notes, and a time for a call-back", () => {
  expect(draftProblem(blank)).toEqual({ voterId: "Ana", field: "outcome" });
  expect(draftProblem(addVoter(talk, "Ben"))).toBeNull();
  expect(
    draftProblem(editResult(addVoter(talk, "Ben"), { notes: "Hm" })),
  ).toEqual({ voterId: "Ben", field: "outcome" });
  expect(draftProblem(editResult(blank, { outcome: "call_back" }))?.field).toBe(
    "callBackAt",
  );
});

test("Other language needs the language, or the word that it is unknown", () => {
  const other = editResult(blank, { outcome: "other_language" });
  expect(draftProblem(other)?.field).toBe("language");
  expect(draftProblem(editResult(other, { language: null }))).toBeNull();
  expect(captures(editResult(other, { language: "es" }))).toMatchObject([
    { language: "es" },
  ]);
});

test("a caller is calling while they enter answers, and wrapping up from an outcome or notes", () => {
  const drafts = [
    undefined,
    blank,
    editResult(blank, { answers: { vote: "Yes" } }),
    editResult(blank, { outcome: "no_answer" }),
    talk,
  ];
  expect(drafts.map((draft) => callerActivity({ ...call, draft }))).toEqual([
    "idle",
    "calling",
    "calling",
    "wrapping_up",
    "wrapping_up",
  ]);
});
