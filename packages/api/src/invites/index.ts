export type { Invite } from "./create-invite";
export { storedForms } from "./invite-codes";
export { isKeyOf, linkReach, linkTo } from "./invite-link";
export { revokePersonalCodes } from "./revoke-invites";
export { needsReturnCode } from "./return-code";
