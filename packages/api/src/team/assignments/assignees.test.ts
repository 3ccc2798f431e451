import { expect, test } from "vitest";

import { newCampaign, newCanvass, newPhoneBank } from "../../testing";
import type { TestCampaign } from "../../testing";

const WORK: Record<string, () => Promise<[TestCampaign, string]>> = {
  async turf() {
    const campaign = await newCampaign();
    return [campaign, `/turfs/${(await newCanvass(campaign, 1)).id}`];
  },
  async "phone bank"() {
    const { campaign, id } = await newPhoneBank(1);
    return [campaign, `/phone-assignments/${id}`];
  },
  async petition() {
    const campaign = await newCampaign();
    const { id } = await campaign.admin.trpc.petitions.create.mutate({
      title: "Library hours",
      threshold: 10,
      jurisdiction: "",
    });
    return [campaign, `/petitions/${id}`];
  },
};

test.each(Object.keys(WORK))(
  "saving a %s's people keeps the changes made since they were seen",
  async (kind) => {
    const [{ admin, addMember }, path] = await WORK[kind]!();
    const ids: string[] = [];
    while (ids.length < 5) ids.push((await addMember()).memberId);
    const [kept, unticked, takenOff, newcomer, ticked] = ids;
    await admin.ok("PATCH", path, { assigneeIds: [kept, unticked, newcomer] });
    await admin.ok("PATCH", path, {
      assigneesSeen: [kept, unticked, takenOff],
      assigneeIds: [kept, takenOff, ticked],
    });
    const { assigneeIds } = await admin.ok<{ assigneeIds: string[] }>(
      "GET",
      path,
    );
    expect(assigneeIds.sort()).toEqual([kept, newcomer, ticked].sort());
  },
);
