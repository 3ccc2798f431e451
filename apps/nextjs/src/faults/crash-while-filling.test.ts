import { expect, onTestFinished, test } from "vitest";

import { callerFor, filledQueue, newPhoneBank } from "@field/api/testing";
import { readSettings } from "@field/env";

import { withDatabase } from "../server/commands/data-commands";
import { seedInstallation, spawnServer } from "../testing";
import { skipLockWait } from "../testing/skip-lock-wait";

const VOTERS = 10_000;
const people = Array.from({ length: VOTERS }, (_, at) => ({
  supportScore: (at * 37) % 101,
}));

const dyingIn = (batch) => ({
  NODE_OPTIONS: `--import=${new URL("../testing/die-mid-batch.mjs", import.meta.url).href}`,
  DIE_IN_BATCH: String(batch),
});

/** The ordinals that are in the queue, and those that wait in its tail, each in calling order. */
const storedQueue = (environment, id) =>
  withDatabase(readSettings(environment), async ({ sql }) => {
    const entries = await sql(
      "select voter_ordinal from queue_entry where assignment_id = $1 order by priority, voter_ordinal",
      [id],
    );
    const batches = await sql(
      "select voter_ordinals from queue_tail where assignment_id = $1 order by position",
      [id],
    );
    return {
      entered: entries.map((entry) => entry.voter_ordinal),
      waiting: batches.flatMap((batch) => batch.voter_ordinals),
    };
  });

for (const engine of ["embedded", "postgres"])
  test.skipIf(engine === "postgres" && !process.env.TEST_POSTGRES_URL)(
    `killed twice while filling a new phone bank, a server still queues every voter once and in order (${engine})`,
    async () => {
      const { seeded, environment, remove } = await seedInstallation(
        engine,
        async (server) => {
          const { campaign, scriptId } = await newPhoneBank(0, {}, server);
          const voters = await campaign.addVoters(people);
          const listId = await campaign.addList(voters);
          return { token: campaign.admin.token, voters, listId, scriptId };
        },
      );
      const { token, voters, listId, scriptId } = seeded;
      const best = voters
        .map(({ id, ordinal }, at) => ({ id, ordinal, ...people[at] }))
        .sort((a, b) => b.supportScore - a.supportScore);
      const inOrder = best.map(({ ordinal }) => ordinal);

      // The bank opens after 8 of its 40 batches.
      let server = await spawnServer({ ...environment, ...dyingIn(20) });
      onTestFinished(() => server.stop().then(remove));
      const { id } = await callerFor(server, token).ok(
        "POST",
        "/phone-assignments",
        { name: "Large", listId, scriptId, callingHours: null },
      );
      expect(await server.exited).toBe("SIGKILL");

      skipLockWait(environment);
      server = await spawnServer({ ...environment, ...dyingIn(6) });
      expect(await server.exited).toBe("SIGKILL");

      skipLockWait(environment);
      const { entered, waiting } = await storedQueue(environment, id);
      expect(entered.length).toBeGreaterThanOrEqual(2_000);
      expect(waiting.length).toBeGreaterThanOrEqual(4_000);
      expect([...entered, ...waiting]).toEqual(inOrder);

      server = await spawnServer(environment);
      const admin = callerFor(server, token);
      await filledQueue(admin, id);
      const { calls } = await admin.trpc.phone.claim.mutate({ id });
      expect(calls.map((call) => call.voters[0].id)).toEqual(
        best.slice(0, 3).map((voter) => voter.id),
      );
      await server.stop();
      expect(await storedQueue(environment, id)).toEqual({
        entered: inOrder,
        waiting: [],
      });
    },
  );
