export {
  largeOpenAssignments,
  loadAssignment,
} from "./assignments/load-assignment";
export { phoneChannel } from "./phone-channel";
export { phoneWork } from "./phone-work";
export { followVoters } from "./queue/follow-voters";
export {
  fillQueuesChore,
  reworkQueuesChore,
  wakeQueuesChore,
} from "./queue/queue-chores";
export { refreshEntries } from "./queue/refresh-entries";
export { warmStandingsChore } from "./standings/count-standings";
export { statisticsChore } from "./statistics-chore";
