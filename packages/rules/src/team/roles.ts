import type { Role } from "@field/validators/platform/enums";

export const ROLE_WORDS: Record<Role, string> = {
  admin: /* i18n */ "Admin",
  finance: /* i18n */ "Finance",
  volunteer: /* i18n */ "Volunteer",
};

const RANKS: Record<Role, number> = { volunteer: 0, finance: 1, admin: 2 };

export function outranks(role: Role, other: Role): boolean {
  return RANKS[role] > RANKS[other];
}
