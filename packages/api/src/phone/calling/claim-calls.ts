import { partition } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import type {
  Call,
  Claim,
  Next,
  NextRequest,
} from "@field/validators/phone/calling";
import { PHONE_LIMITS } from "@field/validators/phone/phone-options";

import { loadScript, receiveBatch } from "../../contacts";
import type { Membership } from "../../platform/identify";
import type { Services } from "../../platform/services";
import { releaseHolds } from "../queue/release-holds";
import { drawCalls } from "./draw-calls";
import { explainWait } from "./explain-wait";
import { freeSpare } from "./free-spare";
import { handOver } from "./hand-over";
import { countTally } from "./own-calls";
import { renewHolds } from "./renew-holds";
import type { Hold } from "./renew-holds";
import { takeSeat } from "./take-seat";
import type { Seat } from "./take-seat";

/** All that one call asks of the server: it saves the results, claims and tallies. */
export async function nextCall(
  services: Services,
  scope: CampaignScope,
  member: Membership,
  request: NextRequest,
): Promise<Next> {
  const { id, attempts, onScreen } = request;
  const seat = await takeSeat(scope, member, id);
  const receipt = attempts?.length
    ? await receiveBatch(scope, member, attempts)
    : { accepted: [], rejected: [] };
  const claim = await claimCalls(scope, seat, request);
  const [first] = claim.calls;
  if (first && first.phone !== onScreen) {
    const holds = await renewHolds(scope, seat, { onScreen: first.phone });
    const hold = holds.find(({ callId }) => callId === first.id);
    // Only a caller who shares the transaction can have taken it, and failing makes each run again alone.
    if (!hold) throw new Error("The first call was taken as a spare.");
    first.heldUntil = hold.heldUntil.toISOString();
  }
  const tally = await countTally(services, scope, member, {
    id,
    phoneCount: seat.phoneCount,
  });
  return { ...claim, receipt, tally };
}

/** All that the caller holds, renewed and topped up to three, or else why there is nothing. */
export async function claimCalls(
  scope: CampaignScope,
  seat: Seat,
  request: NextRequest,
): Promise<Claim> {
  const calls = await topUp(scope, seat, request);
  return {
    calls,
    wait: calls.length ? null : await explainWait(scope, seat),
    assignment: seat.assignment,
    ...(request.withScript && {
      script: await loadScript(scope, seat.assignment.scriptId),
    }),
    serverTime: scope.now.toISOString(),
  };
}

async function topUp(
  scope: CampaignScope,
  seat: Seat,
  { onScreen, finished = [] }: NextRequest,
): Promise<Call[]> {
  const release = async (unwanted: Hold[]) => {
    const phones = unwanted
      .map(({ phone }) => phone)
      .filter((phone) => phone !== onScreen);
    if (phones.length)
      await releaseHolds(scope, { phones, memberId: seat.memberId });
  };
  const mayHaveBegun = ({ dialled, phone }: Hold) =>
    dialled || phone === onScreen;
  const isOpen = seat.status === "open";

  const [owned, outdated] = partition(
    await renewHolds(scope, seat, { onScreen, finished }),
    (hold) =>
      mayHaveBegun(hold) || (isOpen && hold.orderVersion === seat.orderVersion),
  );
  await release(outdated);
  if (!isOpen) return [];

  let holds = owned.filter(({ callId }) => !finished.includes(callId));
  let { drawsLeft } = seat;
  for (;;) {
    const wanted = Math.min(PHONE_LIMITS.heldCalls - holds.length, drawsLeft);
    const held = [...owned.filter(mayHaveBegun), ...holds];
    const drawn = await drawCalls(scope, seat, held, wanted);
    if (
      wanted > 0 &&
      !holds.length &&
      !drawn.length &&
      (await freeSpare(scope, seat))
    )
      drawn.push(...(await drawCalls(scope, seat, held, 1)));
    drawsLeft -= drawn.length;
    holds = [...holds, ...drawn];
    const calls = partition(
      await handOver(scope, seat, holds, mayHaveBegun),
      ({ phone }) => phone === onScreen,
    ).flat();

    // A hold goes stale when its voters leave the queue, their calling hours end, or a speaker of their language arrives.
    const kept = calls.slice(0, PHONE_LIMITS.heldCalls);
    const stale = holds.filter(({ callId }) =>
      kept.every(({ id }) => id !== callId),
    );
    if (!stale.length) return calls;
    await release(stale);
    holds = holds.filter((hold) => !stale.includes(hold));
  }
}
