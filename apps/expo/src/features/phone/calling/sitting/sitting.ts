import type { ScriptVersion } from "@field/validators/contacts/scripts";
import type { CallingHours } from "@field/validators/phone/banks";
import type { Call } from "@field/validators/phone/calling";
import type {
  DialRefusal,
  PhoneStatus,
} from "@field/validators/phone/phone-options";

import type { Result } from "./result";

/** What the caller has entered for one call. It exists from the first tap on Call or on the form. */
export interface Draft {
  /** Fixed at that first tap, so that an edit to the script never changes a call under way. */
  scriptVersionId: string;
  /** One for each person logged. */
  results: Result[];
  /** Whose result is on screen. */
  voterId: string;
  /** Its first result was taken back. */
  wasUndone?: boolean;
}

export interface OpenCall extends Call {
  draft?: Draft;
  /** Why the server has withdrawn it. */
  refusal?: DialRefusal;
  /** Set where the call came from the caller's own recent calls, not from the queue. */
  reopened?: { as: "correction" | "ring_back"; replaces: Result[] };
  corrected?: LoggedCall;
}

export interface LoggedCall extends Call {
  draft: Draft;
  loggedAt: string;
  /** The version that this one corrected, which Undo brings back. */
  corrected?: LoggedCall;
}

/** All that the caller's screen keeps on the device for one phone bank. */
export interface Sitting {
  name: string;
  status: PhoneStatus;
  briefing: string;
  /** The briefing as the caller last read it, so that a changed one shows again. */
  briefingRead: string;
  callingHours: CallingHours | null;
  scriptVersionId: string;
  scripts: Record<string, ScriptVersion>;
  /** The first is on screen. */
  calls: OpenCall[];
  /** Newest first. */
  log: LoggedCall[];
  /** Calls logged or skipped here, which a reply that was already on its way may still offer. */
  finishedIds: string[];
  /** Numbers skipped that the server has not heard about yet. */
  unsentSkips: string[];
  /** By this device's clock. */
  claimedAt: number;
  /** The server's clock minus this device's. */
  clockOffsetMs: number;
}

export const NEW_SITTING: Sitting = {
  name: "",
  status: "open",
  briefing: "",
  briefingRead: "",
  callingHours: null,
  scriptVersionId: "",
  scripts: {},
  calls: [],
  log: [],
  finishedIds: [],
  unsentSkips: [],
  claimedAt: 0,
  clockOffsetMs: 0,
};

export function serverNow(sitting: Sitting): number {
  return Date.now() + sitting.clockOffsetMs;
}

export function changeCall(
  sitting: Sitting,
  phone: string,
  changes: Partial<OpenCall>,
): Sitting {
  const changed = sitting.calls.find((call) => call.phone === phone);
  return {
    ...sitting,
    calls: sitting.calls.map((call) =>
      call === changed ? { ...call, ...changes } : call,
    ),
  };
}
