import { randomUUID } from "node:crypto";
import { parse } from "csv-parse/sync";

import type { InsertedVoter, NewVoter } from "@field/db";
import type {
  AttemptCapture,
  BatchReceipt,
} from "@field/validators/contacts/attempts";

import { newCampaign } from ".";
import type { TestCampaign, TestMember } from ".";

export const SCRIPT = {
  title: "Voter ID",
  body: "Hello",
  questions: [
    { key: "sign", text: "Take a yard sign?", options: ["Yes", "No"] },
    {
      key: "issues",
      text: "Which issues?",
      options: ["Roads", "Schools"],
      kind: "multiple" as const,
    },
    { key: "else", text: "Anything else?", options: [] },
  ],
};

export interface ReportedBank {
  id: string;
  scriptId: string;
  campaign: TestCampaign;
  voters: InsertedVoter[];
  /** Uploads a result for the nth voter, by default "talked" just now, and returns its id. */
  log: (
    voter: number,
    fields?: Partial<AttemptCapture>,
    caller?: TestMember,
  ) => Promise<string>;
  /** A CSV download as rows keyed by its header. */
  download: (path: string) => Promise<Record<string, string>[]>;
}

/** A phone bank of these voters, open at any hour, for tests of what its calls add up to. */
export async function reportedBank(
  people: number | Partial<NewVoter>[],
): Promise<ReportedBank> {
  const campaign = await newCampaign();
  const { admin, server } = campaign;
  const voters = await campaign.addVoters(people);
  const { id: scriptId } = await admin.trpc.scripts.create.mutate(SCRIPT);
  const { id } = await admin.ok<{ id: string }>("POST", "/phone-assignments", {
    name: "Weeknight calls",
    listId: await campaign.addList(voters),
    scriptId,
    restHours: 0,
    callingHours: null,
  });
  return {
    id,
    scriptId,
    campaign,
    voters,
    log: async (voter, fields, caller = admin) => {
      const capture = {
        id: randomUUID(),
        voterId: voters[voter]!.id,
        assignmentId: id,
        channel: "phone",
        outcome: "talked",
        capturedAt: server.services.now().toISOString(),
        ...fields,
      };
      const { rejected } = await caller.ok<BatchReceipt>(
        "POST",
        "/attempts/batch",
        { attempts: [capture] },
      );
      if (rejected[0]) throw new Error(rejected[0].reason);
      return capture.id;
    },
    download: async (path) =>
      parse(await admin.ok<string>("GET", path), { columns: true, bom: true }),
  };
}
