export { addMember, admitMember, letIn } from "./admit-member";
export {
  currentMember,
  isThisMember,
  lockTeam,
  setRole,
  type Member,
} from "./team";
export { handOverMember } from "./hand-over-member";
export { deletePhoto, photoPath, photoReply, savePhoto } from "./photos";
export { dropUnusedAccount, retireMember } from "./retire-member";
export { othersOnTeam } from "./manage-members";
export { forgetLapsedRemovals, removalsOf } from "./removals";
export {
  AFTER_REMOVAL,
  announceIfLate,
  captureProcedure,
  madeAsMember,
} from "./late-captures";
