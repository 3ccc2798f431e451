import { ballotsOf } from "@field/api/testing";

import { chooseFile, expect, test } from "../support";
import { countIs, press } from "../support/list-builder";

const STATE_FILE = `State Voter ID,First Name,Last Name,Birth Date,Address,ZIP,Polling Place
101,Ada,Testa,1958-03-24,12 Oak St,32570,Town Hall
102,Boris,Sample,1984-11-17,9 Elm St,32570,Town Hall
103,Cora,Example,1991-07-29,4 Ash St,32570,Library
104,Dev,Placeholder,1972-01-15,63 Yew St,32570,Library
105,Elena,Specimen,2001-09-21,7 Fir St,32570,Library`;

const VENDOR_FILE = `Voter File VANID,StateFileID,FirstName,LastName,Address,Zip5,Preferred Phone,Support Score
105,101,Ada,Testa,12 Oak St,32570,850-555-0101,95
104,102,Boris,Sample,9 Elm St,32570,850-555-0102,88
103,103,Cora,Example,4 Ash St,32570,850-555-0103,82
102,104,Dev,Placeholder,63 Yew St,32570,850-555-0104,12
101,105,Elena,Specimen,7 Fir St,32570,850-555-0105,90`;

const MONDAY = `State Voter ID,Ballot Status
101,Accepted
102,Sent
103,Sent
104,Sent`;

const TUESDAY = `State Voter ID,Ballot Status
101,Held for review
102,Accepted
102,Sent
103,Sent
104,Sent`;

test("a state file, a vendor file and two ballot files lead to a list of supporters whose ballot is still out", async ({
  campaign,
  open,
  server,
}) => {
  await campaign.admin.trpc.elections.create.mutate({
    name: "General",
    date: "2099-11-03",
  });
  const page = await open(campaign.admin, "/import");
  const choose = (name: string, content: string) =>
    chooseFile(page, "Choose a voter file", { name, content });
  const run = async (added: number, updated: number) => {
    await expect(page.getByTestId("forecast-changed")).toHaveText(
      `${updated}Changed`,
    );
    await press(page, "Import");
    await expect(
      page.getByRole("button", { name: "Undo", exact: true }),
    ).toBeVisible();
    await expect(page.getByTestId("created")).toHaveText(`${added}Added`);
    await expect(page.getByTestId("updated")).toHaveText(`${updated}Updated`);
    await press(page, "Back");
  };

  await choose("state.csv", STATE_FILE);
  await run(5, 0);
  await choose("vendor.csv", VENDOR_FILE);
  await run(0, 5);
  await choose("monday.csv", MONDAY);
  await run(0, 4);
  await choose("tuesday.csv", TUESDAY);
  await page.getByRole("radio", { name: "Needs curing" }).click();
  await run(0, 2);
  expect((await ballotsOf(campaign)).map(({ General }) => General)).toEqual([
    "rejected",
    "accepted",
    "sent",
    "sent",
    undefined,
  ]);

  await page.goto(`${server.url}/app/map`);
  await countIs(page, 5);
  await press(page, "Support score");
  await page.getByLabel("From", { exact: true }).fill("70");
  await countIs(page, 4);
  await press(page, "Ballot");
  await page.getByRole("checkbox", { name: "Sent 1" }).click();
  await page.getByRole("checkbox", { name: "Needs curing 1" }).click();
  await countIs(page, 2);
  await press(page, "Save list");
  await page.getByLabel("List name").fill("Ballots to chase");
  await press(page, "Save");

  await page.getByRole("radio", { name: "Voters" }).last().click();
  const rows = page.getByTestId("voter-row").filter({ visible: true });
  await expect(rows).toHaveText([/Cora Example/, /Ada Testa/]);
  await rows.last().click();
  for (const fact of ["Town Hall", "555-0101", "Needs curing"])
    await expect(page.getByText(fact).last()).toBeVisible();
});
