import { expect, test } from "vitest";

import { donation, donor } from "@field/db/schema/fundraising/donors";

import {
  addTestAttempts,
  LOWER_48,
  newCampaign,
  newCanvass,
  tableDigests,
} from "../testing";
import { readerFor } from "./reader";

const ask = (member, message) => member.ok("POST", "/assistant", { message });
const told = async (member, message) => (await ask(member, message)).text;

/** Wren has a turf of four and has knocked two doors. The admin has called three of six other voters, and drafted a turf. */
async function busyCampaign() {
  const campaign = await newCampaign();
  const canvass = await newCanvass(campaign, Array(4).fill({ party: "Green" }));
  await canvass.knock(0, "talked", { support: 5, notes: "Wants a sign" });
  await canvass.knock(1, "not_home");
  const others = await campaign.addVoters(
    Array(6).fill({ party: "Unaffiliated" }),
  );
  await addTestAttempts(campaign, [
    { voter: others[0], support: 1, quality: true },
    { voter: others[1], outcome: "no_answer" },
    {
      voter: others[2],
      outcome: "refused",
      capturedAt: new Date("2020-01-01"),
    },
    { voter: others[3], stands: false },
  ]);
  await campaign.admin.ok("POST", "/turfs", {
    name: "Hilltop",
    listId: await campaign.addList(others),
    polygon: LOWER_48,
  });
  return { ...campaign, wren: canvass.volunteer };
}

test("an admin is told the whole campaign's real numbers", async () => {
  const { admin } = await busyCampaign();
  expect(await told(admin, "How many voters are there?")).toMatch(
    /has 10 voters, with 10 doors to knock.*Unaffiliated: 6 \(60%\).*Green: 4 \(40%\)/s,
  );
  expect(await told(admin, "How are we doing?")).toMatch(
    /3 calls, 2 in the last 7 days. 2 reached the voter \(67%\), with 1 quality conversation.*2 door results/s,
  );
  expect(await told(admin, "What are people saying?")).toMatch(
    /2 conversations, with 1 note.*Strong support: 1.*Strongly against: 1/s,
  );
  expect(await told(admin, "How are the turfs?")).toMatch(
    /Riverside: 2 of 4 doors.*Hilltop: not dispatched/s,
  );
  expect(await told(admin, "Analyze turf riverside")).toMatch(
    /^Riverside has 2 of 4 doors knocked \(50%\).*2 doors not yet knocked, and 1 to try again/s,
  );
});

test("the work that a question is about is reported first", async () => {
  const { admin, wren } = await busyCampaign();
  expect(await told(admin, "How many doors have we knocked?")).toMatch(
    /^The team has logged 2 door results.*3 calls/s,
  );
  expect(await told(admin, "How many calls have we made?")).toMatch(
    /^The team has logged 3 calls.*2 door results/s,
  );
  expect(await told(wren, "How many calls have I made?")).toMatch(
    /^You have logged no calls yet.*2 door results/s,
  );
});

test("a volunteer's assistant sees only their own work", async () => {
  const { wren, addMember } = await busyCampaign();
  const questions = [
    "Profile the district",
    "Show performance",
    "Summarize feedback",
    "Analyze turf Hilltop",
  ];
  const hearAll = async (member) => {
    const heard = [];
    for (const question of questions) heard.push(await told(member, question));
    return heard.join("\n");
  };
  const heard = await hearAll(wren);
  expect(heard).toMatch(
    /cover 4 voters.*You have logged 2 door results.*your latest 1 conversation.*Riverside has/s,
  );
  expect(heard).not.toMatch(
    /Unaffiliated|\d calls|Strongly against|Hilltop[^”]|Test admin/,
  );
  expect((await wren.ok("GET", "/assistant/turfs")).turfs).toMatchObject([
    { name: "Riverside" },
  ]);
  expect(await hearAll(await addMember())).not.toMatch(/\d/);
});

test("fundraising is told to finance and admins alone", async () => {
  const campaign = await newCampaign();
  const [campaignId, id] = [campaign.id, crypto.randomUUID()];
  await campaign.transact(async ({ db }) => {
    await db.insert(donor).values({
      campaignId,
      id,
      name: "Ada Samplewood",
      nameKey: "ada samplewood",
      contactPreference: "phone",
      totalCents: 12_550,
      version: 1,
    });
    await db.insert(donation).values({
      campaignId,
      donorId: id,
      cents: 12_550,
      date: "2020-01-01",
      source: "manual",
      sourceRef: "manual:1",
    });
  });
  for (const member of [campaign.admin, await campaign.addMember("finance")])
    expect(await told(member, "How much have we raised?")).toContain(
      "raised $125.50 in 1 gift from 1 donor",
    );
  expect(
    await told(await campaign.addMember(), "How much have we raised?"),
  ).toBe("Fundraising figures are for finance directors and admins.");
});

test("feedback counts the answers to each question", async () => {
  const campaign = await newCampaign();
  const questions = [
    { key: "issue", text: "Top issue?", options: ["Roads", "Schools"] },
  ];
  await campaign.admin.ok("POST", "/scripts", {
    title: "Issues",
    body: "Hello",
    questions,
  });
  const answers = ["Schools", ["Roads", "Schools"], "Not an option"];
  const voters = await campaign.addVoters(3);
  await addTestAttempts(
    campaign,
    voters.map((voter, at) => ({ voter, answers: { issue: answers[at] } })),
  );
  expect(await told(campaign.admin, "Which issues come up?")).toMatch(
    /“Top issue\?”\n• Schools: 2\n• Roads: 1$/,
  );
});

test("asking changes nothing but the history, and a request to delete is declined with no action", async () => {
  const campaign = await busyCampaign();
  const digests = async () => {
    const { assistant_message, member, ...rest } = await tableDigests(
      campaign.server.services.database,
      campaign.id,
    );
    return rest;
  };
  const before = await digests();
  expect(await ask(campaign.admin, "Delete the Test list")).toEqual({
    text: expect.stringContaining("can't change or delete"),
    actions: [],
  });
  expect((await ask(campaign.admin, "Write a script")).actions).toHaveLength(1);
  expect(await digests()).toEqual(before);
});

test("the database refuses a write made through the assistant's reader", async () => {
  const { server, transact } = await newCampaign();
  const { read } = readerFor({
    request: { headers: {} },
    services: server.services,
    transact,
    member: {},
  });
  await expect(
    read(({ sql }) => sql("delete from saved_list")),
  ).rejects.toThrow("read-only transaction");
});

test("drafts come from templates, and only an admin is offered Save", async () => {
  const { admin, addMember } = await newCampaign();
  const { actions } = await ask(admin, "Write a turnout script");
  await admin.ok("POST", "/scripts", actions[0].script);
  expect((await admin.ok("GET", "/scripts")).scripts).toMatchObject([
    { title: "Turnout: make a plan" },
  ]);
  expect(await ask(await addMember(), "Write a turnout script")).toEqual({
    text: expect.stringContaining("How do you plan to vote?"),
    actions: [],
  });
  expect(await told(admin, "Draft a thank-you message")).toContain(
    "Thank you for standing with Example for Council",
  );
});

test("it says when a question is beyond it, and refuses an empty or overlong one", async () => {
  const { admin } = await newCampaign();
  expect(await told(admin, "Will it rain?")).toMatch(
    /No model is connected.*beyond/,
  );
  for (const message of [" ", "x".repeat(2_001)])
    expect(
      (await admin.request("POST", "/assistant", { message })).status,
    ).toBe(400);
});

test("history is each member's own, keeps the latest 200 messages, and goes with the member", async () => {
  const { admin, addMember, transact } = await newCampaign();
  const volunteer = await addMember();
  for (let asked = 0; asked <= 100; asked++)
    await ask(volunteer, `Riddle ${asked}`);
  const { messages } = await volunteer.ok("GET", "/assistant");
  expect(messages).toHaveLength(200);
  expect(messages.slice(0, 2)).toMatchObject([
    { role: "user", text: "Riddle 1" },
    { role: "assistant" },
  ]);
  expect(await admin.ok("GET", "/assistant")).toEqual({
    hasModel: false,
    messages: [],
  });
  await admin.ok("DELETE", `/members/${volunteer.memberId}`);
  expect(
    await transact(({ sql }) => sql("select from assistant_message")),
  ).toEqual([]);
});

test("names and days in a question are honored", async () => {
  const { admin, wren, transact } = await busyCampaign();
  await transact(async ({ sql }) => {
    await sql("update member set display_name = 'Wrén Fable' where id = $1", [
      wren.memberId,
    ]);
    await sql(
      "update attempt set captured_at = '2024-03-15T03:30:00Z' where outcome = 'no_answer'",
    );
  });
  const toldIn = async (timeZone, message) =>
    (await admin.ok("POST", "/assistant", { message, timeZone })).text;
  expect(await told(admin, "How many calls has wren made?")).toMatch(
    /^Wrén Fable has logged no calls yet.*2 door results/s,
  );
  expect(
    await told(admin, "How many doors were knocked in Riverside?"),
  ).toMatch(/^Riverside has 2 of 4 doors knocked/);
  expect(await told(admin, "How many doors have I knocked?")).toMatch(
    /^You have logged no door results/,
  );
  const question = "How many calls were made on March 14, 2024?";
  expect(await toldIn("America/Chicago", question)).toMatch(
    /^For Mar 14, 2024:\s+The team has logged 1 call\./,
  );
  expect(await toldIn("UTC", question)).toMatch(/logged no calls/);
});

test("a name is not taken for a month, a subject or a namesake", async () => {
  const { admin, wren, addMember, transact } = await busyCampaign();
  const rename = (table, column, from, to) =>
    transact(({ sql, campaignId }) =>
      sql(
        `update ${table} set ${column} = $3 where campaign_id = $1 and ${column} = $2`,
        [campaignId, from, to],
      ),
    );
  await rename("member", "display_name", "Wren Walker", "Dr. April Fable");
  await rename("turf", "name", "Riverside", "Ballot chase");
  expect(await told(admin, "How many doors has April knocked?")).toMatch(
    /^Dr. April Fable has logged 2 door results/,
  );
  expect(await told(admin, "How many calls were made in April?")).toMatch(
    /^For Apr 1/,
  );
  for (const asker of [admin, wren])
    expect(
      await told(asker, "How many doors were knocked in Ballot chase?"),
    ).toMatch(/^Ballot chase has 2 of 4 doors/);
  await addMember("volunteer", "April Mock");
  expect(await told(admin, "How many doors has April Fable knocked?")).toMatch(
    /^Dr. April Fable has logged 2/,
  );
});

test("it names the part of a question that it could not use", async () => {
  const { admin, wren } = await busyCampaign();
  for (const [member, question, part] of [
    [admin, "How many calls has Zed Riddle made?", "Zed Riddle"],
    [admin, "How many voters are in Riverside?", "Riverside"],
    [admin, "How many ballots came in yesterday?", "yesterday"],
    [wren, "How many calls has Test admin made?", "Test admin"],
  ])
    expect(await told(member, question)).toMatch(
      new RegExp(`^I could not use “${part}”`),
    );
});

test("finance is told of their own call time", async () => {
  const finance = await (await newCampaign()).addMember("finance");
  const { donors, callTime } = finance.trpc;
  const { id: donorId } = await donors.create.mutate({
    name: "Ada Fable",
    phone: "8505550101",
  });
  const { id } = await callTime.create.mutate({
    start: "2026-03-02T19:00:00Z",
    end: "2026-03-02T21:00:00Z",
    from: { search: {} },
  });
  await callTime.log.mutate({ id, donorId, outcome: "declined" });
  expect(await told(finance, "How many calls have I made?")).toBe(
    "You have logged 1 call in call time.",
  );
});

test("it reads the goal, ballots and follow-ups", async () => {
  const { admin, wren } = await busyCampaign();
  await admin.trpc.plan.setGoal.mutate({ votes: 4 });
  expect(await told(admin, "Are we on track?")).toMatch(
    /^The goal is 4 votes, and you have identified 1 supporter \(25%\).*Ballots are in from 0 voters/s,
  );
  expect(await told(wren, "What is our goal?")).toMatch(/for admins/);
  expect(await told(wren, "How many follow-ups are open?")).toBe(
    "You have 0 open follow-ups, and 0 done.",
  );
});

test("a door script has no voicemail", async () => {
  const { text, actions } = await ask(
    (await newCampaign()).admin,
    "Write a door script",
  );
  expect(text).not.toMatch(/voicemail|calling/i);
  expect(actions[0].script).toMatchObject({
    title: "Voter ID at the door",
    voicemail: "",
  });
});
