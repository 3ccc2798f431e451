import { expect, onTestFinished, test, vi } from "vitest";

import { eventually, newCampaign, testServer } from "../../testing";
import { startChores } from "../jobs/start-chores";
import type { Services } from "../services";
import { inMemory } from "./in-memory";
import { keepWarm } from "./keep-warm";

/** A server's services with indexes of their own, and a kind whose indexes take 4 MB each. */
async function withBudget(megabytes: number) {
  const { services: shared } = await testServer();
  const services: Services = {
    ...shared,
    settings: { ...shared.settings, INDEX_MEMORY_MB: megabytes },
  };
  const built: string[] = [];
  const kind = inMemory("test", (_, campaignId) => {
    built.push(campaignId);
    const index = {
      campaignId,
      bytes: 0,
      catchUp: () => {
        index.bytes = 4e6;
        return Promise.resolve();
      },
    };
    return index;
  });
  return { services, kind, built };
}

test("when memory runs out, the index that was used longest ago is dropped", async () => {
  const { services, kind, built } = await withBudget(10);
  for (const id of ["a", "b", "a", "c", "a", "b"])
    await kind.open(services, id);
  expect(built).toEqual(["a", "b", "c", "b"]);
});

test("an index that is larger than the whole budget is not rebuilt for each request", async () => {
  const { services, kind, built } = await withBudget(1);
  for (const id of ["a", "a", "a"]) await kind.open(services, id);
  expect(built).toEqual(["a"]);
});

test("a start builds the indexes of campaigns whose organizers were lately there, and no others", async () => {
  const { services, kind, built } = await withBudget(1_000);
  const [active, lapsed, volunteersOnly] = [
    await newCampaign(),
    await newCampaign(),
    await newCampaign(),
  ];
  await active.admin.ok("GET", "/me");
  await (await volunteersOnly.addMember()).ok("GET", "/me");
  lapsed.server.setClock(new Date(Date.now() - 15 * 86_400_000));
  await lapsed.admin.ok("GET", "/me");
  lapsed.server.setClock(null);

  const chore = keepWarm("test", kind, ["admin"]);
  const run = vi.spyOn(chore, "run");
  onTestFinished(startChores(services, [chore]));
  await eventually(() =>
    Promise.resolve(run.mock.settledResults[0]?.type === "fulfilled"),
  );
  expect(
    [active, lapsed, volunteersOnly].map(({ id }) => built.includes(id)),
  ).toEqual([true, false, false]);
});

test("warming leaves half of the memory to the campaigns that ask for it", async () => {
  const { services, kind, built } = await withBudget(8);
  for (const { admin } of [await newCampaign(), await newCampaign()])
    await admin.ok("GET", "/me");
  const chore = keepWarm("test", kind, ["admin"]);
  await chore.run(services);
  await chore.run(services);
  expect(built).toHaveLength(1);
});
