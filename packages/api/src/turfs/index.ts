export { canvassWork } from "./canvass-work";
export { doorChannel } from "./door-channel";
export { turfFigures, type TurfFigures } from "./turf-figures";
