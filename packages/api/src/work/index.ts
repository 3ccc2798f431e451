export {
  addAssignees,
  assigneesOf,
  isAssigned,
  requireMembers,
  setAssignees,
  workOf,
} from "./assignees";
export type { Assignment, WorkProvider } from "./work-provider";
