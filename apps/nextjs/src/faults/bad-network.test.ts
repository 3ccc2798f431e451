import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";

import {
  callerFor,
  eventually,
  newCampaign,
  newCanvass,
  newPetitionDrive,
  SIGNERS,
} from "@field/api/testing";
import { readSettings } from "@field/env";

import { withDatabase } from "../server/commands/data-commands";
import { seedInstallation, spawnServer } from "../testing";
import { startBadNetwork } from "../testing/bad-network";
import { expectStoredOnce } from "../testing/expect-stored-once";
import { persist, seedShift, workShift } from "../testing/field-traffic";
import { startFlakyLink } from "../testing/flaky-link";

const hasPostgres = Boolean(process.env.TEST_POSTGRES_URL);

function startVolunteers(server, shift) {
  const acknowledged = { attemptIds: [], memberIds: [] };
  const stop = new AbortController();
  const working = Promise.all(
    [1, 2, 3, 4].map(() => workShift(server, shift, acknowledged, stop.signal)),
  );
  return {
    logMore: (count) => {
      const target = acknowledged.attemptIds.length + count;
      return Promise.race([
        working,
        eventually(async () => acknowledged.attemptIds.length >= target),
      ]);
    },
    finish: async () => {
      stop.abort();
      await working;
      return acknowledged;
    },
  };
}

test("with requests dropped, delayed and repeated, and replies lost, each join and call lands once", async () => {
  const {
    seeded: shift,
    environment,
    remove,
  } = await seedInstallation(hasPostgres ? "postgres" : "embedded", (server) =>
    seedShift(server, 2_000),
  );
  const server = await spawnServer(environment);
  onTestFinished(() => server.stop().then(remove));
  const network = await startBadNetwork(server, 4);

  const volunteers = startVolunteers(network, shift);
  await volunteers.logMore(150);
  const acknowledged = await volunteers.finish();
  await network.stop();
  await server.stop();
  await expectStoredOnce(environment, acknowledged);
});

test("on the same network each door, its correction and each signature land once, in whatever order", async () => {
  const { seeded, environment, remove } = await seedInstallation(
    hasPostgres ? "postgres" : "embedded",
    async (server) => {
      const campaign = await newCampaign(server);
      return {
        canvass: await newCanvass(campaign, 30),
        drive: await newPetitionDrive(campaign),
      };
    },
  );
  const { canvass, drive } = seeded;
  const server = await spawnServer(environment);
  onTestFinished(() => server.stop().then(remove));
  const network = await startBadNetwork(server, 9);

  const knocks = canvass.voters.map((voter) => ({
    id: randomUUID(),
    voterId: voter.id,
    assignmentId: canvass.id,
    channel: "door",
    outcome: "not_home",
    capturedAt: new Date().toISOString(),
  }));
  const corrections = knocks.map((knock) => ({
    ...knock,
    id: randomUUID(),
    outcome: "talked",
    supersedes: knock.id,
  }));
  // Each voter signs five times, so that rivals for the one valid signature race as well.
  const signatures = Object.values(SIGNERS).flatMap((signer) =>
    [1, 2, 3, 4, 5].map(() => drive.capture(signer)),
  );
  const [walker, collector] = [canvass.volunteer, drive.collector].map(
    ({ token }) => callerFor(network, token),
  );
  await Promise.all([
    ...knocks
      .flatMap((knock, at) => [knock, corrections[at]])
      .map((attempt) =>
        persist(walker, "POST", "/attempts/batch", { attempts: [attempt] }),
      ),
    ...signatures.map((signature) =>
      persist(collector, "POST", "/signatures", signature),
    ),
  ]);
  await network.stop();
  await server.stop();

  await withDatabase(readSettings(environment), async ({ sql }) => {
    const idsOf = (rows) => rows.map(({ id }) => id).sort();
    expect(idsOf(await sql("select id from attempt where stands"))).toEqual(
      idsOf(corrections),
    );
    expect(idsOf(await sql("select id from attempt where not stands"))).toEqual(
      idsOf(knocks),
    );
    expect(idsOf(await sql("select id from signature"))).toEqual(
      idsOf(signatures),
    );
    expect(
      await sql("select from signature where status = 'valid'"),
    ).toHaveLength(3);
    expect(await sql("select valid_count as valid from petition")).toEqual([
      { valid: 3 },
    ]);
  });
});

test.skipIf(!hasPostgres)(
  "a database outage gives a clear 503, the server lives, and every capture lands afterwards",
  async () => {
    const {
      seeded: shift,
      environment,
      remove,
    } = await seedInstallation("postgres", (server) =>
      seedShift(server, 2_000),
    );
    const address = new URL(environment.POSTGRES_URL);
    const link = await startFlakyLink(new URL(address));
    address.host = `127.0.0.1:${link.port}`;
    const server = await spawnServer({
      ...environment,
      POSTGRES_URL: address.href,
      LOG_LEVEL: "debug",
    });
    onTestFinished(() => server.stop().then(link.close).then(remove));

    const volunteers = startVolunteers(server, shift);
    for (let outage = 0; outage < 5; outage++) {
      await volunteers.logMore(10);
      link.setDown(true);
      expect(
        await callerFor(server, shift.adminToken).request(
          "GET",
          "/assignments",
        ),
      ).toMatchObject({
        status: 503,
        body: {
          message:
            "The server's database is unavailable or its disk is full. Try again shortly.",
        },
      });
      await sleep(300);
      link.setDown(false);
    }
    await volunteers.logMore(10);
    await expectStoredOnce(environment, await volunteers.finish());

    const logs = server
      .output()
      .split("\n")
      .filter((line) => line.startsWith("{"));
    expect(logs.map((line) => JSON.parse(line).level)).toContain(50);
    expect(logs.join()).not.toMatch(
      new RegExp(
        `${shift.adminToken}|${shift.code}|${shift.assignmentId}|Test Caller|Example St|55501\\d\\d"`,
      ),
    );
  },
);
