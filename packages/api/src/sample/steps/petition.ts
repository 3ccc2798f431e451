import { randomUUID } from "node:crypto";

import type { CampaignScope } from "@field/db";
import type { SignatureCapture } from "@field/validators/petitions/petitions";

import { addSignature, createPetition } from "../../petitions";
import type { SampleStep } from "../sample-step";
import { scribble } from "./scribble";

const GAP_MS = 47 * 60_000;
const JURISDICTION = "Ward 1";

type Written = Pick<SignatureCapture, "name" | "address" | "dob">;

/** A drive under way, with a few duplicates, slips of the pen and signers from other wards. */
export const samplePetition: SampleStep = async ({
  transact,
  admin,
  volunteers,
  random,
}) => {
  const collectors = volunteers.slice(0, 3);
  const { petitionId, signers } = await transact(async (scope) => ({
    petitionId: await createPetition(scope, {
      title: "Fix the storm drains",
      threshold: 100,
      jurisdiction: JURISDICTION,
      assigneeIds: [admin, ...collectors].map(({ id }) => id),
    }),
    signers: [
      ...(await someVoters(scope, true, 38)),
      ...(await someVoters(scope, false, 3)),
    ],
  }));
  const slips = signers
    .splice(0, 4)
    .map((signer) => ({ ...signer, address: `9${signer.address}` }));
  const sheet = [...signers, ...slips, ...signers.slice(0, 2)]
    .map((written) => ({ written, place: random.next() }))
    .sort((a, b) => a.place - b.place);
  const pictures = Array.from({ length: 8 }, () => scribble(random));
  await transact(
    async (scope) => {
      for (const [at, { written }] of sheet.entries())
        await addSignature(scope, random.pick(collectors), {
          ...written,
          id: randomUUID(),
          petitionId,
          signatureImage: random.pick(pictures),
          capturedAt: new Date(
            scope.now.getTime() - (sheet.length - at) * GAP_MS,
          ).toISOString(),
        });
    },
    { keyed: true },
  );
};

function someVoters(
  scope: CampaignScope,
  isInside: boolean,
  count: number,
): Promise<Written[]> {
  return scope.sql(
    `select first_name || ' ' || last_name as name, address, dob from voter
     where campaign_id = $1 and dob is not null and (district = $2) = $3 and ordinal % 7 = 0 order by ordinal limit $4`,
    [scope.campaignId, JURISDICTION, isInside, count],
  );
}
