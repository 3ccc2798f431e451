import { expect, test } from "vitest";

import { joinByCode, logACall, newCampaign, newPhoneBank } from "../../testing";
import { tableDigests } from "../../testing/table-digests";

test("a code-only volunteer can delete their account, and their calls stay without their name", async () => {
  const { id, campaign } = await newPhoneBank(5);
  const volunteer = await joinByCode(campaign, "Dana Example");
  const { userId } = await volunteer.ok("GET", "/me");
  await logACall(volunteer, id);
  await volunteer.ok("DELETE", "/me");
  expect((await volunteer.request("GET", "/me")).status).toBe(401);
  expect(
    await campaign.server.services.database.sql(
      "select from auth_user where id = $1",
      [userId],
    ),
  ).toEqual([]);
  const kept = await campaign.transact(({ sql }) =>
    sql(
      "select display_name as name, user_id from attempt a join member m on m.campaign_id = a.campaign_id and m.id = member_id",
    ),
  );
  expect(kept).toEqual([{ name: "Former member", user_id: null }]);
});

test.each([false, true])(
  "the name also goes from a membership that was merged (and then removed: %s)",
  async (isRemoved) => {
    const campaign = await newCampaign();
    const twin = await joinByCode(campaign, "Dana Example");
    const kept = await joinByCode(campaign, "Dana Example");
    await campaign.admin.trpc.members.merge.mutate({
      id: kept.memberId,
      twinId: twin.memberId,
    });
    if (isRemoved)
      await campaign.admin.ok("DELETE", `/members/${kept.memberId}`);
    await kept.ok("DELETE", "/me");
    expect(
      await campaign.transact(({ sql }) =>
        sql("select display_name as name from member where role = 'volunteer'"),
      ),
    ).toEqual(Array(2).fill({ name: "Former member" }));
  },
);

test("the last admin of a team is refused, and leaves none of their other campaigns either", async () => {
  const [led, helped] = [await newCampaign(), await newCampaign()];
  await led.addMember();
  await led.admin.ok("POST", "/join", {
    code: (await helped.admin.ok("POST", "/invites", { role: "volunteer" }))
      .code,
    name: "Helper",
  });
  expect(
    await led.admin.request("DELETE", "/me", { eraseCampaigns: true }),
  ).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining("only admin") },
  });
  expect((await led.admin.ok("GET", "/me")).memberships).toHaveLength(2);
});

test("an admin may go once there is another", async () => {
  const { admin, addMember } = await newCampaign();
  const successor = await addMember("admin");
  await admin.ok("DELETE", "/me");
  expect((await successor.ok("GET", "/members")).members).toMatchObject([
    { id: successor.memberId },
  ]);
});

test("a campaign's only member is asked first, and then all of it is erased, and nothing else", async () => {
  const [ours, theirs] = [await newPhoneBank(5), await newPhoneBank(5)];
  const { admin, server } = ours.campaign;
  await admin.ok("POST", "/invites", { role: "volunteer" });
  await logACall(admin, ours.id);
  const digestsOf = ({ campaign }) =>
    tableDigests(server.services.database, campaign.id);
  const before = [await digestsOf(ours), await digestsOf(theirs)];

  expect((await admin.request("DELETE", "/me")).status).toBe(412);
  expect(await digestsOf(ours)).toEqual(before[0]);
  await admin.ok("DELETE", "/me", { eraseCampaigns: true });
  expect(new Set(Object.values(await digestsOf(ours)))).toEqual(
    new Set(["0 rows "]),
  );
  expect(await digestsOf(theirs)).toEqual(before[1]);
});
