import type { CampaignScope } from "@field/db";
import { PNG_DATA_URL } from "@field/validators/petitions/petition-options";
import type { SignatureVerdict } from "@field/validators/petitions/petition-options";
import type {
  SignatureCapture,
  SignatureReply,
} from "@field/validators/petitions/petitions";

import { countLateResult, voidsAwaiting } from "../contacts";
import { refuse } from "../platform/errors";
import type { Membership } from "../platform/identify";
import { limitCaptures } from "../platform/limits/limit-captures";
import { findSigner } from "./find-signer";
import { readPetition, requireCollector } from "./read-petitions";

interface Stored {
  status: SignatureVerdict;
  petitionId: string;
  capturedBy: string;
}

/** Judges and keeps a signature. Sent again, it changes nothing and gets the same status. */
export async function addSignature(
  scope: CampaignScope,
  member: Membership,
  capture: SignatureCapture,
): Promise<SignatureReply> {
  const { id: petitionId } = await readPetition(scope, capture.petitionId);
  let stored = await readStored(scope, capture.id);
  // A collector whose reply was lost still gets it after being taken off the petition.
  if (stored?.capturedBy !== member.id)
    await requireCollector(scope, member, petitionId);
  if (!stored) {
    await storeSignature(scope, member.id, capture);
    stored = await readStored(scope, capture.id);
  }
  if (stored?.petitionId !== petitionId)
    throw refuse(
      "CONFLICT",
      /* i18n */ "That id belongs to a signature on another petition.",
    );
  const { validCount, threshold } = await readPetition(scope, petitionId);
  return { status: stored.status, validCount, threshold };
}

async function readStored(
  scope: CampaignScope,
  id: string,
): Promise<Stored | undefined> {
  const [stored] = await scope.prepared<Stored>(
    `select status, petition_id as "petitionId", captured_by as "capturedBy" from signature where campaign_id = $1 and id = $2`,
    [scope.campaignId, id],
  );
  return stored;
}

// Collectors share these locks, and a void waits for them.
const HOLD_OFF_VOIDS = `
  select from member, petition
  where member.campaign_id = $1 and member.id = $2 and petition.campaign_id = $1 and petition.id = $3 for key share`;

const INSERT = `
  insert into signature (campaign_id, id, petition_id, captured_by, captured_at, name, address, dob, image,
    matched_voter_id, matched_voter_ordinal, status, is_doubtful, turn, void_ids)
  select $1::uuid, $2::uuid, $3::uuid, $4::uuid, $5::timestamptz, $6::text, $7::text, $8::date, $9::bytea, $10::uuid, $11::int, $12::text, $13::boolean,
    (select count(*) filter (where petition_id = $3) from signature where campaign_id = $1 and matched_voter_id = $10),
    ${voidsAwaiting({ id: "$2::uuid", memberId: "$4::uuid", capturedAt: "$5::timestamptz" })}
  on conflict do nothing returning void_ids as "voidIds"`;

async function storeSignature(
  scope: CampaignScope,
  capturedBy: string,
  capture: SignatureCapture,
): Promise<void> {
  const { prepared, campaignId, now } = scope;
  const { id, petitionId, name, address, dob, signatureImage } = capture;
  await prepared(HOLD_OFF_VOIDS, [campaignId, capturedBy, petitionId]);
  await limitCaptures(scope, capturedBy, "signatures", 1);
  await limitCaptures(scope, capturedBy, "bytes", signatureImage.length);
  const voter = await findSigner(scope, capture);
  const capturedAt = new Date(
    Math.min(Date.parse(capture.capturedAt), now.getTime()),
  );
  const image = Buffer.from(
    signatureImage.slice(PNG_DATA_URL.length),
    "base64",
  );
  const insert = async (status: SignatureVerdict): Promise<boolean> => {
    const [stored] = await prepared<{ voidIds: string[] }>(INSERT, [
      campaignId,
      id,
      petitionId,
      capturedBy,
      capturedAt,
      name,
      address,
      dob,
      image,
      voter?.id,
      voter?.ordinal,
      status,
      voter?.isDoubtful ?? false,
    ]);
    if (!stored) return false;
    if (stored.voidIds.length)
      await countLateResult(scope, "signature", stored.voidIds);
    else if (status === "valid")
      await prepared(
        "update petition set valid_count = valid_count + 1 where campaign_id = $1 and id = $2",
        [campaignId, petitionId],
      );
    return true;
  };

  if (!voter) await insert("invalid");
  // The unique index lets one signature a voter be valid. A rival's insert waits for that one, and then does nothing.
  else if (!(await insert("valid"))) await insert("duplicate");
}
