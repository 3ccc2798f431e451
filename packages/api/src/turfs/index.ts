export { canvassWork } from "./canvass-work";
export { doorChannel } from "./door-channel";
export { turfFigures, visibleTurfs, type TurfFigures } from "./turf-figures";
export { warmTurfsChore } from "./turf-board";
