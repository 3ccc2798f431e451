export { unitName, voterFacts } from "./door-words";
export { logDoors } from "./log-doors";
export { useResults, useTurf } from "./offline/use-turf";
export {
  BLANK_DRAFT,
  type DoorDraft,
  entryFor,
  hasDetails,
} from "./sheets/door-draft";
export { OutcomeChoice } from "./sheets/OutcomeChoice";
export { stopPin, turfBounds } from "./stop-pin";
