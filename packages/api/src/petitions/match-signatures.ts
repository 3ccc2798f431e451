// A signature's match changes after it is collected: when the voter file catches up, or by an admin's decision.
import { and, eq, gt, isNull, like, or, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";

import { isAnyOf, ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { signature } from "@field/db/schema/petitions/petitions";
import type { SignatureMatch } from "@field/validators/petitions/petitions";

import { found } from "../platform/errors";
import { progressed } from "../platform/live";
import type { Transact } from "../platform/services";
import { transactRacing } from "../platform/transact-racing";
import { recordAction } from "../team";
import { lockVoter } from "../voters";
import { findSigner } from "./find-signer";
import type { FoundSigner } from "./find-signer";
import { readPetition } from "./read-petitions";
import { rejudge } from "./rejudge-signatures";

const AT_ONCE = 100;

const { id, petitionId, name, address, dob, matchedVoterId, isDoubtful } =
  signature;

async function setMatch(
  scope: CampaignScope,
  signatureId: string,
  voter: FoundSigner | null,
  decidedBy?: string,
): Promise<void> {
  const [last] = voter
    ? await scope.db
        .select({ turn: sql<number | null>`max(${signature.turn})` })
        .from(signature)
        .where(ofCampaign(scope, signature, eq(matchedVoterId, voter.id)))
    : [];
  await scope.db
    .update(signature)
    .set({
      matchedVoterId: voter?.id ?? null,
      matchedVoterOrdinal: voter?.ordinal ?? null,
      isDoubtful: voter?.isDoubtful ?? false,
      // `rejudge` then makes the voter's first one valid.
      status: voter ? "duplicate" : "invalid",
      turn: sql`case when ${matchedVoterId} = ${voter?.id ?? null} then ${signature.turn} else ${(last?.turn ?? -1) + 1} end`,
      ...(decidedBy && { decidedBy, decidedAt: scope.now }),
    })
    .where(ofCampaign(scope, signature, eq(id, signatureId)));
}

/** Looks again at unmatched and doubtful signatures. A match is never lost here: a signer who later moves still signed. Returns the last id seen. */
async function matchAgain(
  scope: CampaignScope,
  among: SQL | undefined,
  limit: number,
): Promise<string | undefined> {
  const unsettled = ofCampaign(
    scope,
    signature,
    isNull(signature.decidedAt),
    or(isNull(matchedVoterId), sql`${isDoubtful} is not false`),
  );
  const signatures = await scope.db
    .select({ id, petitionId, name, address, dob, matchedVoterId, isDoubtful })
    .from(signature)
    .where(and(unsettled, among))
    .orderBy(id)
    .limit(limit);
  const matches = new Map<string, FoundSigner>();
  for (const signed of signatures) {
    const voter = await findSigner(scope, signed);
    const isSame =
      voter?.id === signed.matchedVoterId &&
      voter.isDoubtful === signed.isDoubtful;
    if (!voter || isSame) continue;
    matches.set(signed.id, voter);
    progressed(scope, signed.petitionId, "signatures");
  }
  if (matches.size > 0)
    await rejudge(scope, [...matches.keys()], async () => {
      for (const [signatureId, voter] of matches)
        // An admin may have decided while this waited for the petition.
        if (
          await scope.db.$count(signature, and(unsettled, eq(id, signatureId)))
        )
          await setMatch(scope, signatureId, voter);
    });
  return signatures.at(-1)?.id;
}

export async function matchImportedSigners(transact: Transact): Promise<void> {
  let after: string | undefined;
  do {
    const next = after === undefined ? undefined : gt(id, after);
    after = await transactRacing(transact, (scope) =>
      matchAgain(scope, next, AT_ONCE),
    );
  } while (after);
}

export async function matchCorrectedSigner(
  scope: CampaignScope,
  voterId: string,
): Promise<void> {
  const voter = await lockVoter(scope, voterId);
  const [number] = /[1-9]\d*/.exec(voter.address) ?? [];
  if (!number) return;
  const couldBeTheirs = voter.dob
    ? eq(dob, voter.dob)
    : like(address, `%${number}%`);
  await matchAgain(scope, couldBeTheirs, Number.MAX_SAFE_INTEGER);
}

export async function unmatchSigners(
  scope: CampaignScope,
  ordinals: number[],
): Promise<void> {
  const signed = await scope.db
    .select({ id })
    .from(signature)
    .where(
      ofCampaign(
        scope,
        signature,
        isAnyOf(signature.matchedVoterOrdinal, ordinals),
      ),
    );
  if (signed.length === 0) return;
  const ids = signed.map((each) => each.id);
  await rejudge(scope, ids, async () => {
    for (const each of ids) await setMatch(scope, each, null);
  });
}

/** An admin's word, which no later file changes. */
export async function decideMatch(
  scope: CampaignScope,
  memberId: string,
  match: SignatureMatch,
): Promise<void> {
  const [row] = await scope.db
    .select({ petitionId })
    .from(signature)
    .where(ofCampaign(scope, signature, eq(id, match.id)));
  const petition = await readPetition(
    scope,
    found(row, "signature").petitionId,
  );
  await rejudge(scope, [match.id], async () => {
    const voter = match.voterId ? await lockVoter(scope, match.voterId) : null;
    await setMatch(
      scope,
      match.id,
      voter && { ...voter, isDoubtful: false },
      memberId,
    );
  });
  progressed(scope, petition.id, "signatures");
  await recordAction(
    scope,
    memberId,
    "change",
    `${match.voterId ? "Matched" : "Unmatched"} signature ${match.id} of "${petition.title}"`,
  );
}
