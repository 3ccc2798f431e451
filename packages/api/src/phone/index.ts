export { createAssignment } from "./assignments/create-assignment";
export { loadAssignment } from "./assignments/load-assignment";
export { phoneChannel } from "./phone-channel";
export { phoneWork } from "./phone-work";
export { followVoters } from "./queue/follow-voters";
export { inSlices } from "./queue/in-slices";
export { refreshEntries } from "./queue/refresh-entries";
export { statisticsChore } from "./statistics-chore";
