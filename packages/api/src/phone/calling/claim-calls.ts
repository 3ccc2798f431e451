import type { CampaignScope } from "@field/db";
import type {
  Call,
  Claim,
  ClaimRequest,
} from "@field/validators/phone/calling";
import { PHONE_LIMITS } from "@field/validators/phone/phone-options";

import { loadScript } from "../../contacts";
import type { Membership } from "../../platform/identify";
import { releaseHolds } from "../queue/release-holds";
import { drawCalls } from "./draw-calls";
import { explainWait } from "./explain-wait";
import { handOver } from "./hand-over";
import { renewHolds } from "./renew-holds";
import { takeSeat } from "./take-seat";
import type { Seat } from "./take-seat";

/** All that the caller holds, renewed and topped up to three, or else why there is nothing. */
export async function claimCalls(
  scope: CampaignScope,
  member: Membership,
  { id, finished = [], withScript }: ClaimRequest,
): Promise<Claim> {
  const seat = await takeSeat(scope, member, id);
  const calls =
    seat.status === "open" ? await topUp(scope, seat, finished) : [];
  return {
    calls,
    wait: calls.length ? null : await explainWait(scope, seat),
    assignment: seat.assignment,
    ...(withScript && {
      script: await loadScript(scope, seat.assignment.scriptId),
    }),
    serverTime: scope.now.toISOString(),
  };
}

async function topUp(
  scope: CampaignScope,
  seat: Seat,
  finishedCallIds: string[],
): Promise<Call[]> {
  const renewed = await renewHolds(scope, seat);
  const finished = renewed.filter(({ callId }) =>
    finishedCallIds.includes(callId),
  );
  let holds = renewed.filter((hold) => !finished.includes(hold));
  let { drawsLeft } = seat;
  for (;;) {
    const wanted = Math.min(PHONE_LIMITS.heldCalls - holds.length, drawsLeft);
    const drawn = await drawCalls(scope, seat, [...finished, ...holds], wanted);
    drawsLeft -= drawn.length;
    holds = [...holds, ...drawn];
    const calls = await handOver(scope, seat, holds);

    // A hold goes stale when its voters leave the queue or their calling hours end.
    const kept = calls.slice(0, PHONE_LIMITS.heldCalls);
    const stale = holds.filter(({ callId }) =>
      kept.every(({ id }) => id !== callId),
    );
    if (!stale.length) return calls;
    await releaseHolds(scope, { phones: stale.map(({ phone }) => phone) });
    holds = holds.filter((hold) => !stale.includes(hold));
  }
}
