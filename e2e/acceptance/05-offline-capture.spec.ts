import { newCanvass } from "@field/api/testing";

import { expect, mapSettled, test } from "../support";
import { logNextDoor } from "../support/canvasser";

test("Check 5: three doors logged offline show as unsynced, and reach the server on reconnecting", async ({
  campaign,
  open,
}) => {
  const { id, volunteer } = await newCanvass(campaign, 5);
  const onServer = async () =>
    (await campaign.admin.trpc.turfs.packet.query({ id })).results;
  const page = await open(volunteer, `/canvass/${id}`);
  await mapSettled(page);

  await page.context().setOffline(true);
  for (const outcome of ["Talked", "Not home", "Refused"])
    await logNextDoor(page, outcome);
  await expect(page.getByText("3 unsynced")).toBeVisible();
  await expect(page.getByText("2 of 5 contacted")).toBeVisible();
  expect(await onServer()).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByText(/unsynced/)).toBeHidden();
  expect((await onServer()).map(({ outcome }) => outcome)).toEqual([
    "talked",
    "not_home",
    "refused",
  ]);
});
