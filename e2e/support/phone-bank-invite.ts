import { newPhoneBank } from "@field/api/testing";
import type { TestServer } from "@field/api/testing";

export const PHONE_BANK = "Tuesday calls";
/** Every invented voter's name has this form. */
export const VOTER_NAME = /Test\d+ Voter/;

export interface PhoneBankInvite {
  code: string;
  url: string;
}

/** A new campaign with an open phone bank, and the default invite, which carries it. */
export async function phoneBankInvite(
  server: TestServer,
  voters = 20,
  maxUses?: number,
): Promise<PhoneBankInvite> {
  const { campaign } = await newPhoneBank(voters, { name: PHONE_BANK }, server);
  return campaign.admin.ok("POST", "/invites", { role: "volunteer", maxUses });
}
