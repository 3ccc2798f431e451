import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";

import { callerFor, eventually } from "@field/api/testing";
import { seededRandom } from "@field/rules/platform/seeded-random";

import { freePort, seedInstallation, spawnServer } from "../testing";
import { expectStoredOnce } from "../testing/expect-stored-once";
import { seedShift, voterFile, workShift } from "../testing/field-traffic";
import { skipLockWait } from "../testing/skip-lock-wait";

// CI asks for 50.
const KILLS = Number(process.env.CRASH_TEST_KILLS ?? 4);
const IMPORTED = KILLS * 2_000;

for (const engine of ["embedded", "postgres"])
  test.skipIf(engine === "postgres" && !process.env.TEST_POSTGRES_URL)(
    `${KILLS} kills under calls, joins and an import lose and repeat nothing (${engine})`,
    { timeout: 240_000 + KILLS * 20_000 },
    async () => {
      const {
        seeded: shift,
        environment,
        remove,
      } = await seedInstallation(engine, (server) =>
        seedShift(server, KILLS * 300),
      );
      environment.PORT = await freePort();
      let server = await spawnServer(environment);
      onTestFinished(() => server.stop().then(remove));
      const admin = callerFor(server, shift.adminToken);
      const { id } = (await admin.upload("/imports", voterFile(IMPORTED))).body;
      await admin.ok("POST", `/imports/${id}/run`, {});

      const acknowledged = { attemptIds: [], memberIds: [] };
      const stop = new AbortController();
      const volunteers = Promise.all(
        [1, 2, 3, 4].map(() =>
          workShift(server, shift, acknowledged, stop.signal),
        ),
      );
      const random = seededRandom(9);
      for (let kill = 0; kill < KILLS; kill++) {
        await Promise.race([volunteers, sleep(random.between(100, 900))]);
        await server.stop("SIGKILL");
        // The first restart waits out the dead process's lock, as a real one does; the rest skip those ten seconds.
        if (kill > 0) skipLockWait(environment);
        server = await spawnServer(environment);
      }
      stop.abort();
      await volunteers;

      const report = await eventually(async () => {
        const now = await admin.ok("GET", `/imports/${id}`);
        return now.status !== "running" && now;
      }, 200_000);
      expect(report).toMatchObject({
        status: "done",
        created: IMPORTED,
        updated: 0,
        rejected: [],
      });
      expect(
        (await admin.ok("POST", "/voters/count", { filters: {} })).count,
      ).toBe(IMPORTED + KILLS * 300);
      await server.stop();
      await expectStoredOnce(environment, acknowledged);
    },
  );
