import type { AttemptCapture } from "@field/validators/contacts/attempts";
import type { Tally } from "@field/validators/phone/calling";
import { hasTrait } from "@field/validators/platform/outcomes";

type OwnTally = Tally["mine"];

function count(captures: AttemptCapture[]): OwnTally {
  const ids = new Set(captures.map(({ id }) => id));
  const replaced = new Set(captures.map(({ supersedes }) => supersedes));
  // A correction of an attempt from before the app opened is left for the server to count.
  const standing = captures.filter(
    ({ id, outcome, supersedes }) =>
      outcome && !replaced.has(id) && (!supersedes || ids.has(supersedes)),
  );
  return {
    dials: standing.length,
    conversations: standing.filter(({ outcome }) =>
      hasTrait(outcome, "conversation"),
    ).length,
    qualityConversations: standing.filter(({ quality }) => quality).length,
  };
}

/** The server's figures, moved by the captures that it had not seen when it counted. */
export function ownTally(
  fromServer: OwnTally,
  captures: AttemptCapture[],
  countedIds: string[],
): OwnTally {
  const [all, counted] = [
    count(captures),
    count(captures.filter(({ id }) => countedIds.includes(id))),
  ];
  const total = (figure: keyof OwnTally) =>
    fromServer[figure] + all[figure] - counted[figure];
  return {
    dials: total("dials"),
    conversations: total("conversations"),
    qualityConversations: total("qualityConversations"),
  };
}
