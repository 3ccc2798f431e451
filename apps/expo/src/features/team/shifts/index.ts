export { ComingBack } from "./ComingBack";
export { ShiftFacts } from "./ShiftFacts";
