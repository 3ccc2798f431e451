export { createAssignment } from "./banks/create-assignment";
export { finishQueue } from "./queue/tail";
export { floorsOf } from "./floor/captain";
export { countStandings } from "./standings/count-standings";
