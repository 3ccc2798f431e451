import { newCanvass } from "@field/api/testing";

import { accessibilityFaults, expect, tapMap, test } from "../support";
import { building } from "../support/canvasser";

test("Check 6: the pin of a four-unit address lists four units, and each takes an outcome", async ({
  campaign,
  open,
}) => {
  const { id, volunteer, voters } = await newCanvass(campaign, building(4));
  const page = await open(volunteer, `/canvass/${id}`);
  await tapMap(page, [voters[0]!.lng, voters[0]!.lat]);

  const units = page.getByRole("group", { name: /^Unit \d$/ });
  await expect(units).toHaveCount(4);
  for (const [n, name] of [
    "Talked",
    "Refused",
    "Moved",
    "Inaccessible",
  ].entries()) {
    const outcome = units.nth(n).getByRole("radio", { name });
    await outcome.click();
    await expect(outcome).toBeChecked();
  }
  expect(await accessibilityFaults(page)).toEqual([]);
  await expect
    .poll(() => campaign.admin.trpc.turfs.get.query({ id }))
    .toMatchObject({
      status: "complete",
      progress: { attempted: 4, contacted: 2 },
    });
});
