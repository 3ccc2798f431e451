export {
  addAssignees,
  assigneesOf,
  isAssigned,
  requireMembers,
  setAssignees,
  workOf,
} from "./assignments/assignees";
export type { AssignmentProvider } from "./assignments/assignment-provider";
export {
  assignmentsOf,
  giveWork,
  openWork,
} from "./assignments/member-assignments";
export { recordAction } from "./audit/record-action";
export {
  claimFirstAccount,
  firstAccountId,
  mayCreateCampaigns,
} from "./auth/first-account";
export { eraseCampaign } from "./campaign-data/erase-campaign";
export { campaignTimeZone } from "./campaigns/campaign-time-zone";
export { createCampaign } from "./campaigns/create-campaign";
export { readCampaign } from "./campaigns/read-campaign";
export { type Invite, storeInvite } from "./invites/create-invite";
export { storedForms } from "./invites/invite-codes";
export { isKeyOf, linkTo } from "./invites/invite-link";
export { needsReturnCode } from "./invites/return-code";
export { revokeUnused } from "./invites/revoke-invites";
export { admitMember, letIn } from "./members/admit-member";
export { handOverMember } from "./members/hand-over-member";
export {
  AFTER_REMOVAL,
  announceIfLate,
  captureProcedure,
  madeAsMember,
} from "./members/late-captures";
export { dropUnusedAccount } from "./members/retire-member";
export {
  currentMember,
  isThisMember,
  lockTeam,
  type Member,
  setRole,
} from "./members/team";
export {
  notify,
  notifyAdmins,
  notifyRole,
  recallNotice,
} from "./notices/notify";
export { loggedSince } from "./assignments/logged-since";
export type { Arrival } from "./events";
export { linkReach } from "./invites/invite-link";
export { saveContactDetails } from "./members/contact-details";
export { createShift } from "./shifts/plan-shifts";
export { toShift } from "./shifts/shift-rows";
export {
  pathOnTheDay,
  shiftOfInvite,
  signerOf,
  signUp,
  signUpByLink,
} from "./shifts/sign-ups";
