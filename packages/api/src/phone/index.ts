export { createAssignment } from "./banks/create-assignment";
export { takeSeat } from "./calling/take-seat";
export { finishQueue } from "./queue/tail";
export { floorsOf } from "./floor/captain";
export { countStandings } from "./standings/count-standings";
