export { keptAssignment } from "./use-assignments";
