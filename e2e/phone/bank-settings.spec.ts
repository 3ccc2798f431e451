import { addTestAttempts } from "@field/api/testing";

import { DESKTOP, expect, test } from "../support";

test("an organizer shapes a bank's queue, and a volunteer who adds Spanish gets the Spanish speaker", async ({
  campaign,
  open,
}) => {
  const { admin } = campaign;
  const voters = await campaign.addVoters([{}, {}, {}, { language: "es" }]);
  await addTestAttempts(campaign, [
    { voter: voters[0]!, outcome: "talked" },
    { voter: voters[1]!, outcome: "refused" },
  ]);
  await campaign.addList(voters.slice(3), "New voters");
  const list = await admin.trpc.lists.create.mutate({
    name: "Everyone",
    filters: {},
  });
  await admin.ok("POST", "/scripts", {
    title: "Hello",
    body: "Hello",
    questions: [],
  });
  const dana = await campaign.addMember("volunteer", "Dana Example");
  const page = await open(admin, `/calls/new?listId=${list.id}`, {
    viewport: DESKTOP,
  });
  const box = (name: string) => page.getByRole("checkbox", { name });
  await expect(box("Leave out 1 who refused")).toBeChecked();
  await box("Leave out 1 already reached").click();
  await page.getByRole("switch", { name: "Follow the list's filters" }).click();
  await page.getByRole("button", { name: "Priority list" }).click();
  await page.getByRole("radio", { name: "New voters" }).click();
  await page.getByRole("switch", { name: "Keep to calling hours" }).click();
  await page.getByRole("switch", { name: "Only chosen callers" }).click();
  await box("Dana Example").click();
  await page.getByRole("button", { name: "Create phone bank" }).click();
  await expect(page.getByText("Follows: Everyone")).toContainText(
    "New voters first",
  );
  const group = (name: string) =>
    page.getByRole("group", { name, exact: true });
  await expect(group("Ready")).toContainText("Not tried yet2");
  await expect(group("Waiting, by language")).toContainText("Spanish1");

  const profile = await open(dana, "/profile");
  await profile.getByRole("button", { name: "Add a language" }).click();
  await profile.getByRole("radio", { name: "Spanish" }).click();
  await expect(
    profile.getByRole("button", { name: "Remove Spanish" }),
  ).toBeVisible();
  await expect
    .poll(
      async () => (await dana.trpc.me.get.query()).memberships[0]!.languages,
    )
    .toEqual(["en", "es"]);
  const { calls } = await dana.trpc.phone.claim.mutate({
    id: page.url().split("/").at(-1)!,
  });
  expect(calls.map(({ language }) => language)).toEqual(["es", "en"]);
});
