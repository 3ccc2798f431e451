import type { CampaignScope } from "@field/db";
import { signature } from "@field/db/schema/petitions";
import { PNG_DATA_URL } from "@field/validators/petition-options";
import type { SignatureVerdict } from "@field/validators/petition-options";
import type {
  SignatureCapture,
  SignatureReply,
} from "@field/validators/petitions";

import { refuse } from "../errors";
import type { Membership } from "../identify";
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
      "That id belongs to a signature on another petition.",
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

async function storeSignature(
  scope: CampaignScope,
  capturedBy: string,
  capture: SignatureCapture,
): Promise<void> {
  const { db, campaignId, now } = scope;
  const { signatureImage, capturedAt, ...written } = capture;
  const voter = await findSigner(scope, capture);
  const row = {
    ...written,
    campaignId,
    capturedBy,
    capturedAt: new Date(Math.min(Date.parse(capturedAt), now.getTime())),
    image: Buffer.from(signatureImage.slice(PNG_DATA_URL.length), "base64"),
    matchedVoterId: voter?.id,
    matchedVoterOrdinal: voter?.ordinal,
  };
  const insert = (status: SignatureVerdict) =>
    db
      .insert(signature)
      .values({ ...row, status })
      .onConflictDoNothing()
      .returning({ id: signature.id });

  if (!voter) await insert("invalid");
  // The unique index lets one signature a voter be valid. A rival's insert waits for that one, and then does nothing.
  else if (!(await insert("valid")).length) await insert("duplicate");
  else
    await scope.prepared(
      "update petition set valid_count = valid_count + 1 where campaign_id = $1 and id = $2",
      [campaignId, capture.petitionId],
    );
}
