export {
  addAssignees,
  assigneesOf,
  isAssigned,
  setAssignees,
} from "./assignees";
export type { Assignment, WorkProvider } from "./work-provider";
