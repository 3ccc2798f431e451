import { newCanvass } from "@field/api/testing";

import { accessibilityFaults, DESKTOP, expect, tapMap, test } from "../support";
import { choose, press } from "../support/caller";

test("an organizer is warned of an overlap, finds the turf on the map, prints it, and types in yesterday's paper", async ({
  campaign,
  open,
}) => {
  const { admin } = campaign;
  const script = await admin.ok<{ id: string }>("POST", "/scripts", {
    title: "Doors",
    body: "Hello, {firstName}.",
    questions: [
      {
        key: "sign",
        text: "A yard sign?",
        options: ["Gladly", "No room"],
        effects: { Gladly: { support: 5, followUp: "Yard sign" } },
      },
    ],
  });
  const { id, voters, volunteer, knock } = await newCanvass(
    campaign,
    [
      { firstName: "Ann", address: "2 Oak St" },
      { firstName: "Ben", address: "11 Oak St" },
      { firstName: "Cy <i>", address: "9 Oak St" },
      { firstName: "Di", address: "5 Elm St" },
    ],
    script.id,
  );
  await campaign.transact(({ sql }) =>
    sql(
      "update turf set dispatched_at = dispatched_at - interval '3 days'",
      [],
    ),
  );
  await knock(3, "refused");
  const page = await open(
    admin,
    `/turfs/new?listId=${await campaign.addList(voters.slice(0, 2))}`,
    { viewport: DESKTOP },
  );
  await press(page, "Continue");
  await expect(page.getByText("Riverside (2 doors).")).toBeVisible();

  await page.goto(`${campaign.server.url}/app/turfs`);
  await press(page, "Map");
  await expect(page.getByText(/^1 of 4 doors knocked in 1 turf/)).toBeVisible();
  await tapMap(page, [voters[0]!.lng, voters[0]!.lat]);
  await press(page, "Walk sheet");
  await press(page, "Print");
  await expect(page.frameLocator("iframe").locator("tbody tr")).toHaveText([
    "Oak St, odd side",
    /^9 Oak StCy <i> Voter.*NH T R M IQ1 a b$/,
    /^11 Oak St/,
    "Oak St, even side",
    /^2 Oak St/,
  ]);

  const line = (name: string) => page.getByRole("group", { name });
  await press(page, /^Walked on/);
  await choose(page, "Yesterday");
  for (const [name, circled] of [
    ["Cy", "Talked"],
    ["Cy", "Gladly"],
    ["Ben", "Refused"],
    ["Ann", "Moved"],
  ] as const)
    await line(name).getByRole("radio", { name: circled }).click();
  await line("Cy").getByLabel("Notes").pressSequentially("By the gate");
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.reload();
  await press(page, "Save 3 results");
  await expect
    .poll(async () => (await admin.trpc.turfs.packet.query({ id })).status)
    .toBe("complete");
  const { results } = await admin.trpc.turfs.packet.query({ id });
  expect(results.at(-1)!.voterId).toBe(voters[3]!.id);
  expect((await admin.trpc.followUps.list.query({})).followUps).toMatchObject([
    { title: "Yard sign", notes: "By the gate" },
  ]);
  const home = await open(volunteer, "/");
  await expect(home.getByText("Done", { exact: true })).toBeVisible();
  await expect(home.getByText("Start knocking")).toHaveCount(0);
});
