import { eq } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { signature } from "@field/db/schema/petitions/petitions";
import type {
  ReviewedSignature,
  SignaturePage,
  SignatureQuery,
} from "@field/validators/petitions/petitions";

import type { RawReply } from "../platform/context";
import { found } from "../platform/errors";
import { outsideSigners } from "./review-petition";
import type { OpenPetition } from "./review-petition";

type Row = Omit<
  ReviewedSignature,
  "isOutside" | "capturedAt" | "signatureImage" | "decision"
> & {
  ordinal: number | null;
  capturedAt: Date;
  decider: string;
  decidedAt: Date | null;
};

const PAGE = `
  select id, name, address, dob, status, captured_at as "capturedAt", matched_voter_ordinal as ordinal,
    petition_id as "petitionId", matched_voter_id as "matchedVoterId", captured_by as "capturedBy",
    (select display_name from member where campaign_id = $1 and id = signed.captured_by) as collector,
    (select display_name from member where campaign_id = $1 and id = signed.decided_by) as decider,
    decided_at as "decidedAt", is_doubtful is true and status = 'valid' as "isDoubtful",
    (select json_build_object('id', id, 'externalId', external_id, 'firstName', first_name, 'lastName', last_name, 'address', address)
     from voter where campaign_id = $1 and id = signed.matched_voter_id) as voter
  from signature signed
  where campaign_id = $1 and petition_id = $2 and void_ids = '{}'
    and ($3::text is null or status = $3) and ($4::int[] is null or matched_voter_ordinal = any ($4))
    and (not $8::boolean or is_doubtful)
    and ($5::timestamptz is null or (captured_at, id) < ($5, $6::uuid))
  order by captured_at desc, id desc limit $7`;

/** Newest first. */
export async function readSignatures(
  scope: CampaignScope,
  opened: OpenPetition,
  { group, cursor }: Omit<SignatureQuery, "id">,
  size = 50,
): Promise<SignaturePage> {
  const [status, ordinals] =
    group === "outside"
      ? ["valid", await outsideSigners(scope, opened)]
      : [group === "doubtful" ? "valid" : group, null];
  const [beforeTime, beforeId] = cursor?.split("_") ?? [];
  const rows = await scope.sql<Row>(PAGE, [
    scope.campaignId,
    opened.petition.id,
    status,
    ordinals,
    beforeTime,
    beforeId,
    size + 1,
    group === "doubtful",
  ]);
  const last = rows.length > size ? rows[size - 1]! : null;
  return {
    signatures: rows
      .slice(0, size)
      .map(({ ordinal, capturedAt, decider, decidedAt, ...row }) => ({
        ...row,
        signatureImage: `/signatures/${row.id}/image`,
        capturedAt: capturedAt.toISOString(),
        decision: decidedAt && { by: decider, at: decidedAt.toISOString() },
        isOutside: ordinal !== null && opened.isOutside?.(ordinal) === true,
      })),
    nextCursor: last && `${last.capturedAt.toISOString()}_${last.id}`,
  };
}

export async function readSignatureImage(
  scope: CampaignScope,
  id: string,
): Promise<RawReply> {
  const [row] = await scope.db
    .select({ image: signature.image })
    .from(signature)
    .where(ofCampaign(scope, signature, eq(signature.id, id)));
  return {
    headers: { "content-type": "image/png" },
    body: [found(row, "signature").image],
  };
}
