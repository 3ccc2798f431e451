import { expect, test } from "vitest";

import type { ListVoterIds } from "@field/validators/map/lists";

import { newCampaign } from "../../testing";

async function listOf(count: number) {
  const campaign = await newCampaign();
  await campaign.addVoters(2);
  const voters = await campaign.addVoters(count);
  const path = `/lists/${await campaign.addList(voters)}`;
  return {
    admin: campaign.admin,
    path,
    ids: voters.map(({ id }) => id),
    page: (query = "") => campaign.admin.ok<ListVoterIds>("GET", path + query),
  };
}

test("a list gives its voters' ids a page at a time, 100 unless asked", async () => {
  const { ids, page } = await listOf(130);
  const first = await page();
  expect(first.voterIds).toEqual(ids.slice(0, 100));
  expect(await page(`?cursor=${first.nextCursor}&limit=30`)).toMatchObject({
    voterIds: ids.slice(100),
    nextCursor: null,
  });
  expect((await page("?limit=0")).voterIds).toEqual([]);
});

test("deleting the voter on whom a page ended skips nobody", async () => {
  const { admin, ids, page } = await listOf(4);
  const { nextCursor } = await page("?limit=2");
  await admin.ok("DELETE", `/voters/${ids[1]}`);
  expect((await page(`?cursor=${nextCursor}`)).voterIds).toEqual(ids.slice(2));
});

test("an empty list has one empty page, and a bad cursor or limit is refused", async () => {
  const { admin, path, page } = await listOf(0);
  expect(await page()).toMatchObject({ voterIds: [], nextCursor: null });
  for (const query of ["?cursor=x", "?limit=1001", "?limit=-1"])
    expect((await admin.request("GET", path + query)).status).toBe(400);
});
