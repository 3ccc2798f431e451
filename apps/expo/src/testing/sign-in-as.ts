import type { Account, Member } from "~/lib/session";
import { setSession } from "~/lib/session";

/** An invented account with one membership. Its token is `NAME-token`. */
export function accountOf(name: string, member: Partial<Member> = {}): Account {
  return {
    userId: `${name}-user`,
    email: null,
    codeOnly: true,
    mayCreateCampaigns: false,
    removals: [],
    memberships: [
      {
        campaignId: "campaign",
        campaignName: "Rivera for Council",
        campaignState: "FL",
        isSample: false,
        memberId: `${name}-member`,
        formerMemberIds: null,
        role: "volunteer",
        displayName: name,
        mapAppearance: "auto",
        languages: null,
        photoUrl: null,
        ...member,
      },
    ],
  };
}

export function signInAs(name: string, member: Partial<Member> = {}): void {
  setSession(`${name}-token`, accountOf(name, member), null);
}
