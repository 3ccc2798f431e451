import type { Locator, Page } from "@playwright/test";

import type { TestCampaign, TestMember } from "@field/api/testing";
import { STARTER_SCRIPTS } from "@field/rules/contacts/starter-scripts";

type Voters = Exclude<Parameters<TestCampaign["addVoters"]>[0], number>;

export interface PhoneBank {
  id: string;
  route: string;
  scriptId: string;
  volunteer: TestMember;
  /** The standing results, in the voters' order, and each voter's oldest first. */
  results: () => Promise<Record<string, unknown>[]>;
  heldNumbers: () => Promise<number>;
}

/** A phone bank on the Voter ID script, which calls these voters in this order, at any hour unless told otherwise. */
export async function phoneBank(
  campaign: TestCampaign,
  voters: Voters,
  callingHours: { from: string; until: string } | null = null,
): Promise<PhoneBank> {
  const { admin, transact } = campaign;
  const volunteer = await campaign.addMember("volunteer", "Mary Jo");
  const ranked = voters.map((voter, place) => ({
    lastName: "Example",
    supportScore: 99 - place,
    ...voter,
  }));
  const listId = await campaign.addList(await campaign.addVoters(ranked));
  const { id: scriptId } = await admin.trpc.scripts.create.mutate(
    STARTER_SCRIPTS[0].content,
  );
  const { id } = await admin.trpc.phone.create.mutate({
    name: "Tuesday calls",
    listId,
    scriptId,
    assigneeIds: [volunteer.memberId],
    callingHours,
  });
  const select = (query: string) =>
    transact(({ sql }) => sql<Record<string, unknown>>(query, []));
  return {
    id,
    route: `/call/${id}`,
    scriptId,
    volunteer,
    results: () =>
      select(`select first_name as name, outcome, answers, support, quality, notes, call_back_at as "callBackAt"
              from attempt join voter on voter.id = voter_id where stands order by ordinal, captured_at`),
    heldNumbers: async () =>
      (await select("select phone from phone_hold")).length,
  };
}

export const voterOnScreen = (page: Page): Locator =>
  page.getByTestId("voter-name");

export const press = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole("button", { name, exact: true }).click();

export const choose = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole("radio", { name, exact: true }).click();

export const CALL = /^Call \(/;

/** Stands in for the system, which takes links of this scheme. Gives those opened so far. */
export async function watchLinks(
  page: Page,
  scheme: string,
): Promise<string[]> {
  const opened: string[] = [];
  await page.exposeFunction("noteLink", (url: string) => opened.push(url));
  const listen = `navigation.addEventListener("navigate", (event) => {
    if (!event.destination.url.startsWith("${scheme}")) return;
    event.preventDefault();
    noteLink(event.destination.url);
  })`;
  await page.addInitScript(listen);
  await page.evaluate(listen);
  return opened;
}

/** A test browser has no dialer. */
export const watchDialer = (page: Page): Promise<string[]> =>
  watchLinks(page, "tel:");

/** The three taps of a dial that reaches nobody. */
export async function logMiss(page: Page): Promise<void> {
  await press(page, CALL);
  await choose(page, "No answer");
  await press(page, "Next");
}

/** Shows the code for Scan once, and gives the route that it holds. */
export async function pairPhone(computer: Page): Promise<string> {
  const made = computer.waitForResponse(/pairing\.start/);
  await press(computer, /^Scan once/);
  return /\/paired\?key=[\w-]+/.exec(await (await made).text())![0];
}
