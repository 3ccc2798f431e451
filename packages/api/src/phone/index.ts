export { createAssignment } from "./banks/create-assignment";
export { finishQueue } from "./queue/tail";
export { floorsOf } from "./floor/captain";
export { wallClock } from "./reports/wall-clock";
export { countStandings } from "./standings/count-standings";
