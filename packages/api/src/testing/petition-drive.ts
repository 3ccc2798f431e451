import { randomUUID } from "node:crypto";

import type { InsertedVoter, NewVoter } from "@field/db";
import { buildingKey } from "@field/geo/address/parse-address";
import { seededRandom } from "@field/rules/platform/seeded-random";
import type {
  NewPetition,
  SignatureCapture,
  SignatureReply,
} from "@field/validators/petitions/petitions";

import { scribble } from "../sample/steps/scribble";
import type { Caller } from "./caller";
import type { TestCampaign, TestMember } from "./test-campaign";

type Written = Pick<SignatureCapture, "name" | "address" | "dob">;
type Resident = Partial<NewVoter> & { address: string };

export const TEST_SIGNATURE = scribble(seededRandom(1));

/** What each of the drive's three voters would write. */
export const SIGNERS = {
  ada: { name: "Ada Samplewood", address: "12 Example St", dob: "1980-03-14" },
  ben: { name: "Ben Testerly", address: "40 Example St", dob: "1975-11-02" },
  cora: { name: "Cora Mockford", address: "7 Fable Ave", dob: "1992-07-30" },
} satisfies Record<string, Written>;

export interface PetitionDrive {
  id: string;
  collector: TestMember;
  /** Ada and Ben of Ward 1, and Cora of Ward 2. */
  voters: InsertedVoter[];
  addVoters: (voters: Resident[]) => Promise<InsertedVoter[]>;
  capture: (written: Written) => SignatureCapture;
  sign: (written: Written, by?: Caller) => Promise<SignatureReply>;
}

/** A petition with one collector, in a campaign that has the three `SIGNERS`. */
export async function newPetitionDrive(
  campaign: TestCampaign,
  settings: Partial<NewPetition> = {},
): Promise<PetitionDrive> {
  const addVoters = (voters: Resident[]) =>
    campaign.addVoters(
      voters.map((voter) => ({
        birthYear: voter.dob ? Number(voter.dob.slice(0, 4)) : null,
        buildingKey: buildingKey(voter.address),
        isYearFromAge: false,
        ...voter,
      })),
    );
  const voters = await addVoters(
    Object.values(SIGNERS).map(({ name, address, dob }, at) => {
      const [firstName, lastName] = name.split(" ");
      return {
        firstName,
        lastName,
        address,
        dob,
        district: at < 2 ? "Ward 1" : "Ward 2",
      };
    }),
  );
  const collector = await campaign.addMember("volunteer", "Cal Collector");
  const { id } = await campaign.admin.trpc.petitions.create.mutate({
    title: "Keep the library open",
    threshold: 2,
    jurisdiction: "Ward 1",
    assigneeIds: [collector.memberId],
    ...settings,
  });
  const capture = (written: Written): SignatureCapture => ({
    ...written,
    id: randomUUID(),
    petitionId: id,
    signatureImage: TEST_SIGNATURE,
    capturedAt: new Date().toISOString(),
  });
  return {
    id,
    collector,
    voters,
    addVoters,
    capture,
    sign: (written, by = collector) =>
      by.ok("POST", "/signatures", capture(written)),
  };
}
