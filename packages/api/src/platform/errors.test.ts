import { eq } from "drizzle-orm";
import { pino } from "pino";
import { expect, test } from "vitest";

import { member } from "@field/db/schema/team/campaigns";

import { newCampaign } from "../testing";
import { logFailure } from "./errors";

async function logged(failing: () => unknown): Promise<string> {
  let line = "";
  const log = pino({}, { write: (written) => (line = written) });
  await Promise.resolve()
    .then(failing)
    .catch((error) => logFailure(log, error, { procedure: "test" }));
  expect(JSON.parse(line)).toMatchObject({ level: 50, procedure: "test" });
  return line;
}

test("a value that the database cannot read stays out of the log, even one that looks like a stack frame", async () => {
  const { transact } = await newCampaign();
  const line = await logged(() =>
    transact(({ db }) =>
      db
        .select()
        .from(member)
        .where(eq(member.id, "Ada\n    at 12 Example St")),
    ),
  );
  expect(line).toContain("22P02");
  expect(line).not.toMatch(/Ada|Example St/);
});

test("a broken constraint is logged by its name, without the row", async () => {
  const { transact, admin } = await newCampaign();
  const line = await logged(() =>
    transact(({ db, campaignId, now }) =>
      db.insert(member).values({
        campaignId,
        id: admin.memberId,
        role: "volunteer",
        displayName: "Ada Samplewood",
        createdAt: now,
      }),
    ),
  );
  expect(line).toMatch(/violates unique constraint \\"member/);
  expect(line).not.toMatch(new RegExp(`Samplewood|${admin.memberId}`));
});

test("text that a parser quotes, and an address that a mail server refuses, stay out of the log", async () => {
  expect(await logged(() => JSON.parse("Ada Samplewood"))).not.toContain(
    "Samplewood",
  );
  expect(
    await logged(() => {
      throw new Error("550 <samplewood@example.test>: no such user");
    }),
  ).not.toContain("samplewood");
});
