import { expect, onTestFinished, test } from "vitest";

import { callerFor, eventually } from "@field/api/testing";

import { freePort, seedInstallation, spawnServer } from "../testing";
import { expectStoredOnce } from "../testing/expect-stored-once";
import {
  persist,
  seedShift,
  voterFile,
  workShift,
} from "../testing/field-traffic";
import { hasNginx, startNginx } from "../testing/reverse-proxy";

test.skipIf(!process.env.TEST_POSTGRES_URL || !hasNginx)(
  "two processes behind the HTTPS example agree on sessions, limits, jobs, counts and holds, and one can die mid-shift",
  async () => {
    const {
      seeded: shift,
      environment,
      remove,
    } = await seedInstallation("postgres", (server) =>
      seedShift(server, 3_000),
    );
    const port = await freePort();
    const site = { url: `https://127.0.0.1:${port}` };
    const settings = {
      ...environment,
      PUBLIC_URL: site.url,
      TRUSTED_PROXIES: "127.0.0.1",
    };
    const servers = await Promise.all([
      spawnServer(settings),
      spawnServer(settings),
    ]);
    const proxy = await startNginx(
      port,
      servers.map(({ url }) => url),
    );
    onTestFinished(async () => {
      await Promise.all([
        proxy.stop(),
        ...servers.map((server) => server.stop()),
      ]);
      await remove();
    });
    const [first, second] = servers.map((server) => callerFor(server));
    const admin = callerFor(site, shift.adminToken);

    const health = await admin.request("GET", "/health");
    expect(health.headers.get("strict-transport-security")).toContain(
      "max-age",
    );
    expect(
      (await admin.ok("POST", "/invites", { role: "volunteer" })).url,
    ).toContain(site.url);

    const email = "organizer@example.test";
    await first.ok("POST", "/auth/email-code", { email });
    const [, code] = await eventually(async () =>
      /Sign-in code for .*: (\d+)/.exec(servers[0].output()),
    );
    const { token } = await second.ok("POST", "/auth/verify", { email, code });
    expect((await callerFor(servers[0], token).ok("GET", "/me")).email).toBe(
      email,
    );
    await eventually(
      async () =>
        (await first.request("POST", "/auth/email-code", { email })).status ===
        429,
      20_000,
    );
    expect(
      (await second.request("POST", "/auth/email-code", { email })).status,
    ).toBe(429);

    const countOn = async (server) =>
      (
        await callerFor(server, shift.adminToken).ok("POST", "/voters/count", {
          filters: {},
        })
      ).count;
    expect(await Promise.all(servers.map(countOn))).toEqual([3_000, 3_000]);
    const { id } = (await admin.upload("/imports", voterFile(40_000))).body;
    // The process that is asked takes the job, and is the one to die.
    await callerFor(servers[0], shift.adminToken).ok(
      "POST",
      `/imports/${id}/run`,
      {},
    );

    const acknowledged = { attemptIds: [], memberIds: [] };
    const stop = new AbortController();
    const volunteers = Promise.all(
      [1, 2, 3, 4, 5, 6].map(() =>
        workShift(site, shift, acknowledged, stop.signal),
      ),
    );
    const logged = (count) =>
      Promise.race([
        volunteers,
        eventually(async () => acknowledged.attemptIds.length >= count),
      ]);
    await logged(20);
    await servers[0].stop("SIGKILL");
    await logged(acknowledged.attemptIds.length + 100);
    stop.abort();
    await volunteers;

    await eventually(
      async () =>
        (await persist(admin, "GET", `/imports/${id}`)).status === "done",
      150_000,
    );
    expect(await countOn(servers[1])).toBe(43_000);
    await expectStoredOnce(environment, acknowledged);
  },
);
