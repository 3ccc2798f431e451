import { actBlueNotice, connectWebhooks } from "@field/api/testing";

import { expect, test } from "../support";

test("Check 9: delivering a donation event again creates no second donation", async ({
  campaign,
  open,
}) => {
  const finance = await campaign.addMember("finance");
  const deliver = await connectWebhooks(finance);
  expect(await deliver(actBlueNotice())).toBe(200);
  const page = await open(finance, "/donors");
  await page.getByRole("button", { name: /^Nora Mockwell/ }).click();
  await expect(page.getByTestId("gift")).toHaveCount(1);

  expect(await deliver(actBlueNotice())).toBe(200);
  await page.reload();
  await expect(page.getByTestId("total-given")).toHaveText(
    "$25Given in 1 gift",
  );
  await expect(page.getByTestId("gift")).toHaveCount(1);
});
