import { expect, onTestFinished, test } from "vitest";

import { callerFor, newPhoneBank } from "@field/api/testing";
import type { TestCaller } from "@field/api/testing";
import type { BatchReceipt } from "@field/validators/contacts/attempts";
import type { Claim } from "@field/validators/phone/calling";

import { seedInstallation, spawnServer } from "../testing";

const NUMBERS = 300;

test.skipIf(!process.env.TEST_POSTGRES_URL)(
  "twenty callers on two server processes ring every number exactly once (needs TEST_POSTGRES_URL)",
  { timeout: 300_000 },
  async () => {
    // Neighbours in the queue share a number and two assignments share the list, so that claims collide.
    const { seeded, environment, remove } = await seedInstallation(
      "postgres",
      async (server) => {
        const first = await newPhoneBank(
          Array.from({ length: NUMBERS * 2 }, (_, n) => ({
            phone: `+1${850 + Math.floor(n / 200)}55501${String((n >> 1) % 100).padStart(2, "0")}`,
          })),
          {},
          server,
        );
        const banks = [first, await first.another()];
        const seats = [];
        for (let n = 0; n < 20; n++)
          seats.push({
            id: banks[n % 2]!.id,
            caller: await banks[n % 2]!.addCaller(),
          });
        return { seats, banks };
      },
    );
    const servers = [
      await spawnServer(environment),
      await spawnServer(environment),
    ];
    onTestFinished(async () => {
      await Promise.all(servers.map((server) => server.stop()));
      await remove();
    });

    const rung: string[] = [];
    const holders = new Map<string, TestCaller>();
    await Promise.all(
      seeded.seats.map(async ({ id, caller }) => {
        // Every request goes to both processes at once, as a retry after a timeout can.
        const post = <Reply>(path: string, body?: unknown) =>
          Promise.all(
            servers.map((server) =>
              callerFor(server, caller.token).ok<Reply>("POST", path, body),
            ),
          );
        for (;;) {
          const claims = await post<Claim>(`/phone-assignments/${id}/claim`);
          const calls = claims.flatMap((claim) => claim.calls);
          if (!calls[0]) return;
          for (const { phone } of calls) {
            expect((holders.get(phone) ?? caller).memberId).toBe(
              caller.memberId,
            );
            holders.set(phone, caller);
          }
          expect(
            new Set(calls.map(({ phone }) => phone)).size,
          ).toBeLessThanOrEqual(3);
          rung.push(calls[0].phone);
          const result = caller.capture(calls[0].voters[0]!, "no_answer");
          for (const receipt of await post<BatchReceipt>("/attempts/batch", {
            attempts: [result],
          }))
            expect(receipt.accepted).toEqual([result.id]);
        }
      }),
    );

    expect([rung.length, new Set(rung).size]).toEqual([NUMBERS, NUMBERS]);
    const admin = callerFor(servers[0]!, seeded.banks[0]!.campaign.admin.token);
    let saved = 0;
    for (const { id } of seeded.banks) {
      const { groups } = await admin.trpc.phone.standings.query({ id });
      expect(groups.resting.count).toBe(NUMBERS * 2);
      saved += (
        await admin.ok<{ attempts: number }>(
          "GET",
          `/phone-assignments/${id}/report`,
        )
      ).attempts;
    }
    expect(saved).toBe(NUMBERS);
  },
);
