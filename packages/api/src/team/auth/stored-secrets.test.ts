import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";

import { backupParts } from "../../platform/backups/backup-parts";
import {
  callerFor,
  joinByCode,
  newCampaign,
  signInByEmail,
  startTestServer,
} from "../../testing";

test("a copy of the database holds no token, staff invite or return code that works", async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const campaign = await newCampaign(server);
  const { admin } = campaign;
  const stranger = callerFor(server);
  const invite = async (role) =>
    (await admin.ok("POST", "/invites", { role, requestId: randomUUID() }))
      .code;
  const [flyerCode, requestId] = [await invite("volunteer"), randomUUID()];
  const joined = await stranger.ok("POST", "/join", {
    code: flyerCode,
    name: "Ana Example",
    requestId,
  });
  const byEmail = await signInByEmail(server, "ben@example.test");
  const secrets = [
    joined.token,
    requestId,
    (await joinByCode(campaign, "Cy Example", flyerCode)).token,
    byEmail.headers.authorization.replace("Bearer ", ""),
    await invite("admin"),
    await invite("finance"),
    (await admin.ok("POST", `/members/${joined.memberId}/return-code`)).code,
  ];

  let copy = "";
  for await (const part of backupParts(server.services.database))
    copy += JSON.stringify(part);
  const words = new Set(copy.match(/[\w-]+/g));
  expect(words).toContain(flyerCode);
  expect(secrets.filter((secret) => words.has(secret))).toEqual([]);

  const stored = await server.services.database.sql(
    "select token_hash from auth_session",
  );
  const statuses = [];
  for (const { token_hash } of stored)
    statuses.push(
      (await callerFor(server, token_hash).request("GET", "/me")).status,
    );
  expect(statuses).toEqual([401, 401, 401, 401]);
});

test("a staff invite shows the same code in the list, and on the roster once it is used", async () => {
  const campaign = await newCampaign();
  const { admin } = campaign;
  const { code } = await admin.ok("POST", "/invites", { role: "finance" });
  expect((await admin.ok("GET", "/invites")).invites).toMatchObject([{ code }]);
  await joinByCode(campaign, "Ana Example", code);
  expect((await admin.ok("GET", "/members")).members[0].inviteCode).toBe(code);
});
