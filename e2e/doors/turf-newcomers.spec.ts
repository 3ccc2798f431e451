import { DESKTOP, expect, test } from "../support";
import { press } from "../support/list-builder";

test("newcomers at a turf's doors join it, on Refresh and on a split that has no new door", async ({
  campaign,
  open,
}) => {
  const home = { address: "1 Oak St", lng: -87.05, lat: 30.6 };
  const { lists, turfs, voters } = campaign.admin.trpc;
  const [, unplaced] = await campaign.addVoters([
    home,
    { ...home, placement: "zip" },
  ]);
  const { id: listId } = await lists.create.mutate({ name: "Town" });
  await turfs.split.mutate({ listId, name: "Oak", doorsPerTurf: 50 });
  await campaign.addVoters([home]);
  const joined = "1 voter joined the turf that has their building";

  const page = await open(campaign.admin, `/lists/${listId}`, {
    viewport: DESKTOP,
  });
  await press(page, /^Refresh/);
  await press(page, "Apply changes");
  await expect(page.getByText(joined)).toBeVisible();

  await voters.move.mutate({ id: unplaced!.id, lng: home.lng, lat: home.lat });
  const editor = await open(campaign.admin, `/turfs/new?listId=${listId}`);
  await expect(editor.getByTestId("turf-count")).toHaveText(
    "0 doors · 1 voter",
  );
  await press(editor, "Add to the turf at their door");
  await expect(editor.getByText(joined)).toBeVisible();
  await expect(
    editor.getByText("Every voter with a door is in a turf."),
  ).toBeVisible();
});
