import type { TestCampaign } from "@field/api/testing";

export const PHONE_BANK = "Tuesday calls";
/** Every invented voter's name ends this way. */
export const VOTER_NAME = /Test\d+ Voter/;

export interface PhoneBankInvite {
  code: string;
  url: string;
  assignmentId: string;
}

/** Opens a phone bank that may be worked at any hour, and makes the default invite, which carries it. */
export async function phoneBankInvite(
  campaign: TestCampaign,
  voters = 20,
): Promise<PhoneBankInvite> {
  const { admin } = campaign;
  const listId = await campaign.addList(await campaign.addVoters(voters));
  const script = await admin.ok<{ id: string }>("POST", "/scripts", {
    title: "Hello",
    body: "Hi, this is {callerName}.",
    questions: [],
  });
  const { id } = await admin.ok<{ id: string }>("POST", "/phone-assignments", {
    name: PHONE_BANK,
    listId,
    scriptId: script.id,
    callingHours: null,
  });
  const { code, url } = await admin.ok<PhoneBankInvite>("POST", "/invites", {
    role: "volunteer",
  });
  return { code, url, assignmentId: id };
}
