import { expect, test } from "vitest";

import { jobs } from "../../register";
import { eventually, newCampaign } from "../../testing";
import { enqueue } from "./job";

async function register(job) {
  jobs.push(job);
  const { server, transact } = await newCampaign();
  return {
    transact,
    add: (scope, data) => enqueue(server.services.jobs, scope, job, data),
  };
}

test("a job runs only if its transaction commits", async () => {
  const seen = [];
  const { transact, add } = await register({
    name: "test-commit",
    run: async ({ data }) => void seen.push(data),
  });
  await expect(
    transact(async (scope) => {
      await add(scope, "rolled back");
      throw new Error("no");
    }),
  ).rejects.toThrow("no");
  await transact((scope) => add(scope, "committed"));
  await eventually(async () => seen.length);
  expect(seen).toEqual(["committed"]);
});

test("a job is tried again after an outage, and gives up on its own fault", async () => {
  const failures = [
    Object.assign(new Error("gone"), { code: "57P01" }),
    new Error("this test's job fails on purpose"),
  ];
  let gaveUpOn;
  const { transact, add } = await register({
    name: "test-retry",
    run: () => Promise.reject(failures.shift()),
    giveUp: async (_run, error) => void (gaveUpOn = error.message),
  });
  await transact((scope) => add(scope, null));
  expect(await eventually(async () => gaveUpOn)).toBe(
    "this test's job fails on purpose",
  );
});

test("an outage does not use up a job's tries, however long it lasts", async () => {
  let runs = 0;
  const { transact, add } = await register({
    name: "test-long-outage",
    run: async ({ services }) => {
      if (++runs > 1) return;
      await services.database.sql(
        "update pgboss.job set retry_count = retry_limit where data->>'name' = 'test-long-outage'",
      );
      throw Object.assign(new Error("disk full"), { code: "53100" });
    },
  });
  await transact((scope) => add(scope, null));
  await eventually(async () => runs > 1);
  expect(runs).toBe(2);
});
