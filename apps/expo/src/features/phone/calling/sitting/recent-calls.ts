import { fullName } from "@field/rules/platform/name-case";
import type { AttemptCapture } from "@field/validators/contacts/attempts";
import type { RecentCall } from "@field/validators/phone/calling";

import { LAPSED } from "./holds";
import type { LoggedCall, Sitting } from "./sitting";

function toLogged(recent: RecentCall, currentVersionId: string): LoggedCall {
  const { voter, phone, timeZone, scriptVersionId, capturedAt, ...result } =
    recent;
  return {
    id: recent.id,
    phone,
    timeZone,
    voters: [{ ...voter, history: [] }],
    language: "en",
    why: "",
    callBackAt: null,
    heldUntil: LAPSED,
    hoursEndAt: null,
    loggedAt: capturedAt,
    draft: {
      scriptVersionId: scriptVersionId ?? currentVersionId,
      voterId: voter.id,
      results: [{ ...result, voterId: voter.id }],
    },
  };
}

/** A correction leaves a call's date as it was. */
export function madeAt({ corrected, loggedAt }: LoggedCall): string {
  return corrected ? madeAt(corrected) : loggedAt;
}

function matches({ phone, voters }: LoggedCall, search: string): boolean {
  if (/^[\d\s()+.-]+$/.test(search))
    return phone.includes(search.replace(/\D/g, ""));
  return voters.some((voter) =>
    fullName(voter).toLowerCase().includes(search.toLowerCase()),
  );
}

/**
 * The calls that this device remembers, which it can search offline, with the server's older ones.
 * Those that an unsynced capture has replaced are left out.
 */
export function recentCalls(
  sitting: Sitting,
  fromServer: RecentCall[],
  captures: AttemptCapture[],
  search: string,
): LoggedCall[] {
  const accountedFor = new Set([
    ...sitting.log.flatMap(({ draft }) => draft.results.map(({ id }) => id)),
    ...captures.map(({ supersedes }) => supersedes),
  ]);
  return [
    ...sitting.log.filter((call) => matches(call, search.trim())),
    ...fromServer
      .filter(({ id }) => !accountedFor.has(id))
      .map((recent) => toLogged(recent, sitting.scriptVersionId)),
  ].sort((a, b) => madeAt(b).localeCompare(madeAt(a)));
}
