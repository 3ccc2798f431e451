import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { describe, expect, it } from "vitest";

import { emptySnapshot } from "@field/db/testing";
import type { ImportReport } from "@field/validators/voters/imports";

import {
  callerFor,
  eventually,
  finishedImport,
  importVoterFile,
  newCampaign,
  startTestServer,
  uploadVoterFile,
  votersOf,
} from "../../testing";
import type { Caller } from "../../testing";

/** Every thousandth row has no address. */
function voterFile(rows: number, withIds = true): string {
  const lines = Array.from(
    { length: rows },
    (_, n) =>
      `${withIds ? n : ""},Test${n},Voter,${n % 1_000 ? `${n} Example St,32570` : ","}`,
  );
  return `externalId,firstName,lastName,address,zip\n${lines.join("\n")}`;
}

async function startedImport(admin: Caller, file: string): Promise<string> {
  const { id } = await uploadVoterFile(admin, file);
  await admin.ok("POST", `/imports/${id}/run`, {});
  await eventually(
    async () =>
      (await admin.ok<ImportReport>("GET", `/imports/${id}`)).created > 0,
  );
  return id;
}

describe("the import job", () => {
  it("carries on after a restart, counting each row once", async ({
    onTestFinished,
  }) => {
    const folder = await mkdtemp(path.join(tmpdir(), "campaign-field-"));
    const location = {
      folder: path.join(folder, "database"),
      snapshot: await emptySnapshot(),
    };
    let server = await startTestServer({ location });
    onTestFinished(async () => {
      await server.stop();
      await rm(folder, { recursive: true });
    });
    const { admin } = await newCampaign(server);
    const id = await startedImport(admin, voterFile(20_000, false));
    await server.stop();

    server = await startTestServer({ location: { folder: location.folder } });
    const again = callerFor(server, admin.token);
    expect(await again.ok("GET", `/imports/${id}`)).toMatchObject({
      status: "running",
    });
    expect(await finishedImport(again, id)).toMatchObject({
      status: "done",
      created: 19_980,
      updated: 0,
      tally: { rejected: 20 },
    });
    expect(
      await server.services.database.sql(
        "select (select count(*) from voter) as voters, (select count(*) from file_chunk) as chunks",
      ),
    ).toEqual([{ voters: 19_980, chunks: 0 }]);
  });

  it("stops when cancelled, and keeps the voters that it had saved", async () => {
    const campaign = await newCampaign();
    const id = await startedImport(campaign.admin, voterFile(50_000));
    await campaign.admin.ok("POST", `/imports/${id}/cancel`, {});
    const report = await finishedImport(campaign.admin, id);
    expect(report).toMatchObject({
      status: "failed",
      message: "It was canceled.",
    });
    expect(report.created).toBeLessThan(49_950);
    expect(await votersOf(campaign)).toHaveLength(report.created);
  });

  it("makes no twins when the same file runs twice at once", async () => {
    const campaign = await newCampaign();
    const file = voterFile(2_000, false);
    const reports = await Promise.all([
      importVoterFile(campaign.admin, file),
      importVoterFile(campaign.admin, file),
    ]);
    expect(reports[0].created + reports[1].created).toBe(1_998);
    expect(await votersOf(campaign)).toHaveLength(1_998);
  });

  it("fails with the row's number where a file breaks far down", async () => {
    const { admin } = await newCampaign();
    const header = `externalId,firstName,lastName,address,zip${",".repeat(95)}`;
    const file = voterFile(5_000)
      .replace(/.*/, header)
      .replace("Test4500", '"Test4500');
    expect(await importVoterFile(admin, file)).toMatchObject({
      status: "failed",
      message: expect.stringMatching(/^Row 4502 never ends/),
    });
  });
});
