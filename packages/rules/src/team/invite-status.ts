import type { InviteStatus } from "@field/validators/team/account-options";
import { INVITE_DAYS } from "@field/validators/team/account-options";

import { DAY_MS } from "../platform/durations";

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

/** A shift's link may last for months, but a code can be guessed, so it lasts no longer than any other. */
export function codeExpiry({
  createdAt,
  expiresAt,
}: Record<"createdAt" | "expiresAt", Date>): Date {
  return new Date(Math.min(+expiresAt, +createdAt + INVITE_DAYS * DAY_MS));
}
