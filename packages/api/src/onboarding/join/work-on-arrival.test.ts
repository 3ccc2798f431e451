import { expect, test } from "vitest";

import { joinByCode, newCampaign, newPhoneBank } from "../../testing";

const workOf = async (volunteer) =>
  (await volunteer.ok("GET", "/assignments")).assignments
    .map(({ name }) => name)
    .sort();
const noticesOf = async ({ admin }) =>
  (await admin.trpc.notices.list.query()).notices.map(({ text }) => text);

test("with no admin online, a newcomer's first voter is ready at once", async () => {
  const bank = await newPhoneBank([
    { firstName: "Low", supportScore: 10 },
    { firstName: "High", supportScore: 90 },
  ]);
  const volunteer = await joinByCode(bank.campaign);
  const { calls } = await volunteer.ok(
    "POST",
    `/phone-assignments/${bank.id}/claim`,
  );
  expect(calls[0].voters[0].firstName).toBe("High");
  expect(await noticesOf(bank.campaign)).toEqual([]);
});

test("a default invite carries phone banks opened later, and a chosen one only its own", async () => {
  const bank = await newPhoneBank(2, { name: "First" });
  const { code } = await bank.campaign.admin.ok("POST", "/invites", {
    role: "volunteer",
    assignmentIds: [bank.id],
  });
  const [everything, chosen] = [
    await joinByCode(bank.campaign),
    await joinByCode(bank.campaign, "Chosen", code),
  ];
  const later = await bank.another({ name: "Later" });
  expect([await workOf(everything), await workOf(chosen)]).toEqual([
    ["First", "Later"],
    ["First"],
  ]);
  expect(
    (await chosen.request("POST", `/phone-assignments/${later.id}/claim`))
      .status,
  ).toBe(403);
});

test("a member who uses a second invite gains its work", async () => {
  const bank = await newPhoneBank(2, { name: "First" });
  const later = await bank.another({ name: "Later" });
  const codeFor = async ({ id }) =>
    (
      await bank.campaign.admin.ok("POST", "/invites", {
        role: "volunteer",
        assignmentIds: [id],
      })
    ).code;
  const volunteer = await joinByCode(
    bank.campaign,
    "Dana Example",
    await codeFor(bank),
  );
  expect(
    await volunteer.ok("POST", "/join", { code: await codeFor(later) }),
  ).toMatchObject({ memberId: volunteer.memberId });
  expect(await workOf(volunteer)).toEqual(["First", "Later"]);
});

test("a finance invite carries every open phone bank unless its assignments are named", async () => {
  const { campaign } = await newPhoneBank(1, { name: "First" });
  const workFrom = async (assignmentIds?: string[]) => {
    const { code } = await campaign.admin.ok("POST", "/invites", {
      role: "finance",
      assignmentIds,
    });
    return workOf(await joinByCode(campaign, "Fin Example", code));
  };
  expect([await workFrom(), await workFrom([])]).toEqual([["First"], []]);
});

test("with no work the admin is told, once an hour", async () => {
  const campaign = await newCampaign();
  for (const name of ["Ana", "Ben"])
    expect(await workOf(await joinByCode(campaign, name))).toEqual([]);
  campaign.server.setClock(new Date(Date.now() + 3_601_000));
  await joinByCode(campaign, "Cy");
  expect(await noticesOf(campaign)).toEqual([
    expect.stringMatching(/^Cy joined and has no work/),
    expect.stringMatching(/^Ana joined and has no work/),
  ]);
});
