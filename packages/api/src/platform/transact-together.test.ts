import { range, uniq } from "es-toolkit";
import { expect, test } from "vitest";

import { advanceCounter } from "@field/db";

import { newCampaign } from "../testing";
import { transactTogether } from "./transact-together";

const CROWD = range(30);

async function newLine() {
  const campaign = await newCampaign();
  const as = (member, work): Promise<any> =>
    transactTogether(
      campaign.server.services,
      { id: `${member}`, campaignId: campaign.id },
      work,
    );
  return { campaign, as };
}

test("a crowd shares transactions, and each gets the rows that it would alone", async () => {
  const { campaign, as } = await newLine();
  const read = (scope, member) =>
    scope.prepared(
      `select n, n::bigint as big, $2::text[] as texts, $3::timestamptz as at, $4::jsonb as json, $5::uuid as nothing,
              n > 1 as flag, date '2028-11-07' as day from generate_series(1, $1::int) as n`,
      [
        member % 4,
        [`Peña "${member}"`, null],
        new Date(member),
        { member },
        undefined,
      ],
    );
  const replies = await Promise.all(
    CROWD.map((member) =>
      as(member, async (scope) => {
        await read(scope, 0);
        const [{ id }] = await scope.sql("select txid_current() as id");
        return { id, rows: await read(scope, member) };
      }),
    ),
  );
  expect(uniq(replies.map(({ id }) => id)).length).toBeLessThan(10);
  for (const member of CROWD)
    expect(replies[member].rows).toEqual(
      await campaign.transact((scope) => read(scope, member)),
    );
});

test("a request that fails, in SQL or not, leaves nothing behind and costs the others nothing", async () => {
  const { campaign, as } = await newLine();
  const results = await Promise.allSettled(
    CROWD.map((member) =>
      as(member, async (scope) => {
        await advanceCounter(scope, "do_not_call");
        for (const divisor of [1, member - 7])
          await scope.prepared("select 1 / $1::int", [divisor]);
        if (member === 20) throw new Error("Refused");
        await advanceCounter(scope, "do_not_call");
      }),
    ),
  );
  expect(CROWD.filter((at) => results[at].status === "rejected")).toEqual([
    7, 20,
  ]);
  expect(
    await campaign.transact((scope) => advanceCounter(scope, "do_not_call", 0)),
  ).toBe(2 * 28);
});

test("one member's requests go in single file", async () => {
  const { as } = await newLine();
  const steps: number[] = [];
  await Promise.all(
    CROWD.map((request) =>
      as("same", async (scope) => {
        steps.push(request);
        await scope.prepared("select $1::int", [request]);
        steps.push(request);
      }),
    ),
  );
  expect(steps).toEqual(CROWD.flatMap((request) => [request, request]));
});

test("statements run in the order that they were asked, prepared or not", async () => {
  const { as } = await newLine();
  const read = (scope) =>
    scope.prepared("select current_setting('test.step', true) as step", []);
  const [, , last] = await as("one", async (scope) => {
    await read(scope);
    return Promise.all([
      read(scope),
      scope.sql("select set_config('test.step', 'written', true)"),
      read(scope),
    ]);
  });
  expect(last).toEqual([{ step: "written" }]);
});
