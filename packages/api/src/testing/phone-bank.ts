import { randomUUID } from "node:crypto";

import type { InsertedVoter, NewVoter } from "@field/db";
import type {
  AttemptCapture,
  BatchReceipt,
} from "@field/validators/contacts/attempts";
import type { NewPhoneAssignment } from "@field/validators/phone/banks";
import type { Claim, Next, NextRequest } from "@field/validators/phone/calling";
import type { PhoneOutcome } from "@field/validators/platform/outcomes";

import { assigneesOf } from "../team/assignments/assignees";
import { newCampaign } from "./test-campaign";
import type { TestCampaign, TestMember } from "./test-campaign";
import type { TestServer } from "./test-server";

type Settings = Partial<NewPhoneAssignment>;
type Details = Partial<AttemptCapture>;
type Result = [
  voter: { id: string },
  outcome: PhoneOutcome | null,
  details?: Details,
];

export interface TestCaller extends TestMember {
  claim: () => Promise<Claim>;
  next: (request?: Omit<NextRequest, "id">) => Promise<Next>;
  /** Claims, and gives each call as its voters' first names: "Ana+Ben". */
  names: () => Promise<string[]>;
  capture: (...result: Result) => AttemptCapture;
  send: (...attempts: unknown[]) => Promise<BatchReceipt>;
  /** Saves a result that must be accepted, and returns its id. */
  log: (...result: Result) => Promise<string>;
}

export interface PhoneBank {
  id: string;
  campaign: TestCampaign;
  voters: InsertedVoter[];
  listId: string;
  scriptId: string;
  addCaller: (displayName?: string) => Promise<TestCaller>;
  /** How many voters have each standing reason. */
  reasons: () => Promise<Record<string, number>>;
  /** Another assignment from the same list. */
  another: (settings?: Settings) => Promise<PhoneBank>;
}

/** A new campaign with one phone assignment over these voters, open at any hour unless `settings` says otherwise. */
export async function newPhoneBank(
  people: number | Partial<NewVoter>[],
  settings?: Settings,
  server?: TestServer,
): Promise<PhoneBank> {
  const campaign = await newCampaign(server);
  const voters = await campaign.addVoters(people);
  const listId = await campaign.addList(voters);
  const script = await campaign.admin.ok<{ id: string }>("POST", "/scripts", {
    title: "Test script",
    body: "Hello, {firstName}.",
    questions: [],
  });
  return assign({ campaign, voters, listId, scriptId: script.id }, settings);
}

async function assign(
  base: Pick<PhoneBank, "campaign" | "voters" | "listId" | "scriptId">,
  settings?: Settings,
): Promise<PhoneBank> {
  const { campaign, listId, scriptId } = base;
  const { phone } = campaign.admin.trpc;
  const { id } = await campaign.admin.ok<{ id: string }>(
    "POST",
    "/phone-assignments",
    { name: "Test calls", listId, scriptId, callingHours: null, ...settings },
  );
  return {
    ...base,
    id,
    addCaller: async (displayName) => {
      const member = await campaign.addMember("volunteer", displayName);
      const others = await campaign.transact((scope) => assigneesOf(scope, id));
      await phone.update.mutate({
        id,
        assigneeIds: [...others, member.memberId],
      });
      return asCaller(member, id, campaign.server);
    },
    reasons: async () => {
      const { groups } = await phone.standings.query({ id });
      return Object.fromEntries(
        Object.values(groups).flatMap(({ reasons }) =>
          reasons.map(({ reason, count }) => [reason, count]),
        ),
      );
    },
    another: (its) => assign(base, its),
  };
}

function asCaller(
  member: TestMember,
  assignmentId: string,
  server: TestServer,
): TestCaller {
  const claim = (): Promise<Claim> =>
    member.ok("POST", `/phone-assignments/${assignmentId}/claim`);
  const send: TestCaller["send"] = (...attempts) =>
    member.ok("POST", "/attempts/batch", { attempts });
  const capture: TestCaller["capture"] = (voter, outcome, details) => ({
    id: randomUUID(),
    voterId: voter.id,
    assignmentId,
    channel: "phone",
    outcome,
    capturedAt: server.services.now().toISOString(),
    ...details,
  });
  return {
    ...member,
    claim,
    next: (request) =>
      member.ok("POST", `/phone-assignments/${assignmentId}/next`, request),
    names: async () =>
      (await claim()).calls.map(({ voters }) =>
        voters.map(({ firstName }) => firstName).join("+"),
      ),
    capture,
    send,
    log: async (...result) => {
      const { accepted, rejected } = await send(capture(...result));
      if (rejected[0]) throw new Error(rejected[0].reason);
      return accepted[0]!;
    },
  };
}

/** Stops the server's clock this many minutes on. */
export function passMinutes({ campaign }: PhoneBank, minutes: number): void {
  const { services, setClock } = campaign.server;
  setClock(new Date(services.now().getTime() + minutes * 60_000));
}
