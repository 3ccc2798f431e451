import { newPhoneBank } from "@field/api/testing";

import { accessibilityFaults, expect, scrollsSideways, test } from "../support";
import { countIs, press } from "../support/list-builder";

test("an organizer's Home reports yesterday, opens the voters behind a figure, and prints on one page", async ({
  server,
  open,
}) => {
  const bank = await newPhoneBank(
    Array.from({ length: 5 }, (_, at) => ({ precinct: `${at + 1}` })),
    { name: "<b>Tuesday</b> calls" },
    server,
  );
  const { campaign } = bank;
  const { admin } = campaign;
  const date = new Date(Date.now() + 10 * 86_400_000)
    .toISOString()
    .slice(0, 10);
  await admin.ok("POST", "/elections", { name: "Town election", date });
  await admin.ok("PUT", "/goal", { votes: 50 });
  const caller = await bank.addCaller();
  const { calls } = await caller.claim();
  for (const [at, { voters }] of calls.entries())
    await caller.log(voters[0]!, "talked", { support: 5 - at });
  await campaign.transact(({ sql, campaignId }) =>
    sql(
      "update attempt set captured_at = date_trunc('day', now(), 'UTC') - interval '12 hours' where campaign_id = $1",
      [campaignId],
    ),
  );

  const page = await open(admin, "/", {
    viewport: { width: 320, height: 640 },
    timezoneId: "UTC",
  });
  await expect(
    page.getByText(/^Behind pace.*yesterday brought 2/),
  ).toBeVisible();
  await expect(
    page.getByText("2 voters left, and a busy day calls 3"),
  ).toBeVisible();
  expect(await scrollsSideways(page)).toBe(false);
  expect(await accessibilityFaults(page)).toEqual([]);

  await press(page, "Print");
  const paper = await page.context().newPage();
  await paper.setContent(
    (await page.locator("iframe").getAttribute("srcdoc"))!,
  );
  await expect(paper.getByText("<b>Tuesday</b> calls")).toBeVisible();
  const pdf = (await paper.pdf({ format: "Letter" })).toString("latin1");
  expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(1);
  await paper.close();

  await press(page, "2 New supporters yesterday");
  await expect(page.getByTestId("voter-row")).toHaveCount(2);
  await press(page, "Close");
  await press(page, /^2 Supporters$/);
  await press(page, "Open on the map");
  await countIs(page, 2);
  await page.getByRole("link", { name: "Calls" }).click();
  await expect(page).toHaveURL(/\/calls$/);
});
