import { buffer } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";

import { callerFor, eventually, startStandIn } from "@field/api/testing";
import { seededRandom } from "@field/rules/seeded-random";

import { seedInstallation, spawnServer } from "../testing";
import { expectStoredOnce } from "../testing/expect-stored-once";
import { seedShift, workShift } from "../testing/field-traffic";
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

test("with requests dropped, delayed and repeated, and replies lost, each join and capture lands once", async () => {
  const {
    seeded: shift,
    environment,
    remove,
  } = await seedInstallation(hasPostgres ? "postgres" : "embedded", (server) =>
    seedShift(server, 2_000),
  );
  const server = await spawnServer(environment);
  onTestFinished(() => server.stop().then(remove));
  const random = seededRandom(4);
  const late = [];
  const network = await startStandIn(async (request, response) => {
    const body = await buffer(request);
    const headers = {
      "content-type": "application/json",
      authorization: request.headers.authorization ?? "",
    };
    const deliver = async () => {
      await sleep(random.between(0, 60));
      const reply = await fetch(server.url + request.url, {
        method: "POST",
        headers,
        body,
      });
      return { status: reply.status, text: await reply.text() };
    };
    if (random.chance(0.15)) return response.destroy();
    if (random.chance(0.4)) late.push(deliver());
    const { status, text } = await deliver();
    if (random.chance(0.15)) return response.destroy();
    response
      .writeHead(status, { "content-type": "application/json" })
      .end(text);
  });

  const volunteers = startVolunteers(network, shift);
  await volunteers.logMore(150);
  const acknowledged = await volunteers.finish();
  await Promise.all(late);
  await network.stop();
  await server.stop();
  await expectStoredOnce(environment, acknowledged);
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
        `${shift.adminToken}|${shift.code}|Test Caller|Example St|55501\\d\\d"`,
      ),
    );
  },
);
