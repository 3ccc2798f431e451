import type { Call, Claim } from "@field/validators/phone/calling";

import type { OpenCall, Sitting } from "./sitting";

export const LAPSED = new Date(0).toISOString();

/** Whether Call may open the dialer without asking the server first. */
export function isClearToDial(
  { heldUntil, hoursEndAt }: Call,
  now: number,
): boolean {
  return [heldUntil, hoursEndAt].every((end) => !end || now < Date.parse(end));
}

function renewed(call: OpenCall, offer: Call | undefined): OpenCall[] {
  if (call.reopened) return [call];
  if (!call.draft) return offer ? [offer] : [];
  // A call under way stays even when its hold is gone, because its result can always be saved.
  if (!offer) return [{ ...call, heldUntil: LAPSED }];
  return [{ ...offer, voters: call.voters, why: call.why, draft: call.draft }];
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
    .filter((call, position) => position === 0 || call.draft)
    .flatMap((call) =>
      renewed(
        call,
        offers.find(({ phone }) => phone === call.phone),
      ),
    );
  const { name, callingHours, scriptVersionId } = claim.assignment;
  return {
    ...sitting,
    name,
    callingHours,
    scriptVersionId,
    calls: [
      ...kept,
      ...offers.filter(
        (offer) => !kept.some(({ phone }) => phone === offer.phone),
      ),
    ],
    clockOffsetMs: Date.parse(claim.serverTime) - deviceNow,
  };
}

/** After leaving, only calls under way remain, and each needs the server's word to be dialled again. */
export function releaseHolds(sitting: Sitting): Sitting {
  return {
    ...sitting,
    calls: sitting.calls.flatMap((call) => renewed(call, undefined)),
  };
}
