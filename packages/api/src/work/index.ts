export {
  addAssignees,
  assigneesOf,
  isAssigned,
  requireMembers,
  setAssignees,
  workOf,
} from "./assignees";
export type { WorkProvider } from "./work-provider";
