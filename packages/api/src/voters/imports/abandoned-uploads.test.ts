import { afterAll, beforeAll, expect, test } from "vitest";

import { DAY_MS } from "@field/rules/platform/durations";

import { storeFile } from "../../platform/files/stored-files";
import {
  addTestLayer,
  newCampaign,
  startTestServer,
  uploadVoterFile,
} from "../../testing";
import { abandonedUploadsChore } from "./import-job";

const VOTERS = "First name,Last name,Address,ZIP\nTest,Voter,1 Oak St,32570\n";

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

test("after a day, an upload that a crash left without an owner goes, with one that never started, and files in use stay", async () => {
  const campaign = await newCampaign(server);
  const { admin, transact } = campaign;
  const fileIds = async (table) => {
    const rows = await transact(({ sql }) =>
      sql(`select distinct file_id from ${table}`),
    );
    return rows.map((row) => row.file_id);
  };
  const cutShort = () => storeFile(transact, [Buffer.from("Test,Voter")]);
  await addTestLayer(campaign, [{ name: "1" }]);
  const running = await uploadVoterFile(admin, VOTERS);
  await transact(({ sql }) =>
    sql("update voter_import set status = 'running' where id = $1", [
      running.id,
    ]),
  );
  const inUse = [
    ...(await fileIds("layer")),
    ...(await fileIds("voter_import")),
  ];
  await uploadVoterFile(admin, VOTERS);
  await cutShort();

  server.setClock(new Date(Date.now() + DAY_MS + 60_000));
  const stillArriving = await cutShort();
  await abandonedUploadsChore.run(server.services);

  expect((await fileIds("file_chunk")).sort()).toEqual(
    [...inUse, stillArriving.fileId].sort(),
  );
  expect(await fileIds("voter_import")).toEqual([inUse[1]]);
});
