export { canvassWork } from "./canvass-work";
export { doorChannel } from "./door-channel";
export { dispatchedTo } from "./find-turfs";
export { joinTurfs } from "./join-turfs";
export { turfFigures, visibleTurfs, type TurfFigures } from "./turf-figures";
export { warmTurfsChore } from "./turf-board";
