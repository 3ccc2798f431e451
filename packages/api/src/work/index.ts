export {
  addAssignees,
  assigneesOf,
  isAssigned,
  requireMembers,
  setAssignees,
} from "./assignees";
export type { Assignment, WorkProvider } from "./work-provider";
