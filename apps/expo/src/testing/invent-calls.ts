import { STARTER_SCRIPTS } from "@field/rules/contacts/starter-scripts";
import type { ScriptVersion } from "@field/validators/contacts/scripts";
import type { Call, CallVoter, Next } from "@field/validators/phone/calling";

export const SCRIPT: ScriptVersion = {
  ...STARTER_SCRIPTS[0].content,
  id: "script",
  versionId: "v1",
  version: 1,
};

/** A held call whose ids are the first names of the people on it. */
export function inventCall(lastDigit: number, ...firstNames: string[]): Call {
  return {
    id: `call-${firstNames.join("-")}`,
    phone: `+1850555010${lastDigit}`,
    voters: firstNames.map(
      (firstName) =>
        ({
          id: firstName,
          firstName,
          lastName: "Example",
          age: null,
          history: [],
        }) as unknown as CallVoter,
    ),
    timeZone: "America/Chicago",
    language: "en",
    why: "Not yet contacted",
    callBackAt: null,
    heldUntil: new Date(Date.now() + 15 * 60_000).toISOString(),
    hoursEndAt: null,
  };
}

export function inventClaim(
  calls: Call[],
  scriptVersionId = SCRIPT.versionId,
): Next {
  return {
    calls,
    wait: calls.length > 0 ? null : { reason: "finished", resumesAt: null },
    assignment: {
      id: "bank",
      name: "Tuesday calls",
      briefing: "",
      order: "support",
      callingHours: null,
      scriptId: SCRIPT.id,
      scriptVersionId,
    },
    receipt: { accepted: [], rejected: [] },
    tally: {
      mine: { dials: 0, conversations: 0, qualityConversations: 0 },
      team: { total: calls.length, attempted: 0, contacted: 0 },
    },
    script: SCRIPT,
    serverTime: new Date().toISOString(),
  };
}
