export {
  largeOpenAssignments,
  loadAssignment,
} from "./assignments/load-assignment";
export { phoneChannel } from "./phone-channel";
export { phoneWork } from "./phone-work";
export { fillQueuesChore } from "./queue/fill-queues-chore";
export { followVoters } from "./queue/follow-voters";
export { refreshEntries } from "./queue/refresh-entries";
export { warmStandingsChore } from "./standings/count-standings";
export { statisticsChore } from "./statistics-chore";
