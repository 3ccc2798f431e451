import type { InviteStatus } from "@field/validators/team/account-options";

interface InviteTerms {
  revokedAt: Date | null;
  expiresAt: Date;
  uses: number;
  maxUses: number;
}

export function inviteStatus(invite: InviteTerms, now: Date): InviteStatus {
  if (invite.revokedAt) return "revoked";
  if (invite.uses >= invite.maxUses) return "used_up";
  return invite.expiresAt <= now ? "expired" : "open";
}
