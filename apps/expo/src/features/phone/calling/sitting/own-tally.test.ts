import type { AttemptCapture } from "@field/validators/contacts/attempts";

import { ownTally } from "./own-tally";

const server = { dials: 10, conversations: 3, qualityConversations: 1 };
const capture = (fields: Partial<AttemptCapture>) => fields as AttemptCapture;
const talk = capture({ id: "talk", outcome: "talked", quality: true });

test("a result counts at once, and not twice once the server has counted it", () => {
  expect(ownTally(server, [talk], [])).toEqual({
    dials: 11,
    conversations: 4,
    qualityConversations: 2,
  });
  expect(ownTally(server, [talk], ["talk"])).toEqual(server);
});

test("an unsynced undo or correction moves the figures of a synced result", () => {
  const after = (outcome: AttemptCapture["outcome"]) =>
    ownTally(
      server,
      [talk, capture({ id: "new", outcome, supersedes: "talk" })],
      ["talk"],
    );
  expect(after(null)).toEqual({
    dials: 9,
    conversations: 2,
    qualityConversations: 0,
  });
  expect(after("busy")).toEqual({
    dials: 10,
    conversations: 2,
    qualityConversations: 0,
  });
});
