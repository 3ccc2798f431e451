// Which calls the device has, and which of them may be dialled.
import { isCallingTime } from "@field/rules/phone/calling-hours";
import type { Call, Claim } from "@field/validators/phone/calling";
import type { DialRefusal } from "@field/validators/phone/phone-options";

import type { OpenCall, Sitting } from "./sitting";
import { serverNow } from "./sitting";

export const LAPSED = new Date(0).toISOString();

/** Why this call must not be dialled, as far as the device has heard. */
export function refusalOf(
  { status, callingHours }: Sitting,
  { refusal, timeZone }: OpenCall,
  now: number,
): DialRefusal | undefined {
  if (status !== "open") return status;
  return isCallingTime(callingHours, timeZone, new Date(now))
    ? refusal
    : "outside_hours";
}

export function isHeld({ heldUntil }: Call, now: number): boolean {
  return now < Date.parse(heldUntil);
}

/** The call from the queue that is on screen, or lies under a reopened one. */
export function currentCall({ calls }: Sitting): OpenCall | undefined {
  return calls.find(({ reopened }) => !reopened);
}

/** Only the caller puts these away: one on screen may have been dialled from a landline or its QR code. */
function mayHaveBegun(sitting: Sitting, call: OpenCall): boolean {
  return call === currentCall(sitting) || call.draft !== undefined;
}

export function dropRefusedSpares(sitting: Sitting): Sitting {
  const now = serverNow(sitting);
  return {
    ...sitting,
    calls: sitting.calls.filter(
      (call) => mayHaveBegun(sitting, call) || !refusalOf(sitting, call, now),
    ),
  };
}

function renewed(call: OpenCall, offer?: Call): OpenCall {
  if (call.reopened) return call;
  if (!offer) return { ...call, heldUntil: LAPSED };
  return { ...offer, voters: call.voters, why: call.why, draft: call.draft };
}

/** Takes the server's list of held calls, without moving the one on screen or losing a draft. */
export function receiveClaim(
  sitting: Sitting,
  claim: Claim,
  deviceNow: number,
): Sitting {
  const offers = claim.calls.filter(
    ({ id }) => !sitting.finishedIds.includes(id),
  );
  const kept = sitting.calls
    .filter((call) => mayHaveBegun(sitting, call))
    .map((call) =>
      renewed(
        call,
        offers.find(({ phone }) => phone === call.phone),
      ),
    );
  const { name, briefing, callingHours, scriptVersionId } = claim.assignment;
  const reason = claim.wait?.reason;
  return {
    ...sitting,
    name,
    status: reason === "paused" || reason === "closed" ? reason : "open",
    briefing,
    callingHours,
    scriptVersionId,
    calls: [
      ...kept,
      ...offers.filter(
        (offer) => !kept.some(({ phone }) => phone === offer.phone),
      ),
    ],
    claimedAt: deviceNow,
    clockOffsetMs: Date.parse(claim.serverTime) - deviceNow,
  };
}

/** A pause may cost the caller their holds, so after one each call needs the server's word again. */
export function receiveBankChange(
  sitting: Sitting,
  { status, callingHours }: Pick<Sitting, "status" | "callingHours">,
): Sitting {
  const calls =
    status === "open"
      ? sitting.calls
      : sitting.calls.map((call) => renewed(call));
  return dropRefusedSpares({ ...sitting, status, callingHours, calls });
}

export function withdrawCall(
  sitting: Sitting,
  phone: string,
  refusal: DialRefusal,
): Sitting {
  const calls = sitting.calls.map((call) =>
    call.phone === phone ? { ...call, refusal, heldUntil: LAPSED } : call,
  );
  return dropRefusedSpares({ ...sitting, calls });
}

/** After leaving, only calls under way remain, and each needs the server's word to be dialled again. */
export function releaseHolds(sitting: Sitting): Sitting {
  return {
    ...sitting,
    calls: sitting.calls
      .filter(({ draft }) => draft)
      .map((call) => renewed(call)),
  };
}
