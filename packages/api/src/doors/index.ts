export { splitList } from "./cut-turfs";
export { dispatchedTo, lockTurf } from "./find-turfs";
export { listResidents } from "./list-doors";
export { changeTurf, dispatchDrafts } from "./manage-turfs";
export { packTurf } from "./pack-turf";
export { turfFigures, type TurfFigures, visibleTurfs } from "./turf-figures";
