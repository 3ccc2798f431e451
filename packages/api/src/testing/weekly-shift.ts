import { randomUUID } from "node:crypto";

import type { CreatedShift, NewShift } from "@field/validators/team/shifts";

import type { Caller } from "./caller";
import { newPhoneBank } from "./phone-bank";
import type { PhoneBank } from "./phone-bank";
import { joinByCode } from "./signing-in";
import type { TestCampaign } from "./test-campaign";
import { testServer } from "./test-server";
import type { TestServer } from "./test-server";

interface WeeklyShift
  extends CreatedShift, Pick<TestCampaign, "admin" | "server"> {
  bank: PhoneBank;
  weekIds: string[];
  join: (name: string) => ReturnType<typeof joinByCode>;
  /** Moves the server's clock to that time, and logs one call. */
  callAt: (time: string, caller: Caller) => Promise<void>;
}

/** On March 1, 2030, three Tuesdays from the 5th at 6 PM in Chicago. The clocks change on the 10th. */
export async function weeklyShift(
  terms?: Partial<NewShift>,
  onServer?: TestServer,
): Promise<WeeklyShift> {
  const server = onServer ?? (await testServer());
  server.setClock("2030-03-01T12:00-06:00");
  const bank = await newPhoneBank(20, {}, server);
  const { admin } = bank.campaign;
  const made = await admin.ok<CreatedShift>("POST", "/shifts", {
    name: "Call night",
    start: "2030-03-05T18:00:00-06:00",
    end: "2030-03-05T20:00:00-06:00",
    assignmentIds: [bank.id],
    weeks: 3,
    ...terms,
  });
  const { shifts } = await admin.trpc.shifts.list.query();
  return {
    ...made,
    admin,
    server,
    bank,
    weekIds: shifts.map(({ id }) => id),
    join: (name) => joinByCode(bank.campaign, name, made.url),
    async callAt(time, caller) {
      server.setClock(time);
      const { calls } = await caller.trpc.phone.claim.mutate({ id: bank.id });
      const attempt = {
        id: randomUUID(),
        voterId: calls[0]!.voters[0]!.id,
        assignmentId: bank.id,
        channel: "phone",
        outcome: "talked",
        capturedAt: new Date(time),
      };
      await caller.ok("POST", "/attempts/batch", { attempts: [attempt] });
    },
  };
}
