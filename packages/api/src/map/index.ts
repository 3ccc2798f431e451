export { addLayer } from "./layers/add-layer";
export { readList } from "./lists/read-lists";
export { matchListFilters } from "./lists/match-list";
export { saveList } from "./lists/save-list";
export {
  type Bitset,
  both,
  countBits,
  either,
  emptyBitset,
  hasBit,
  ordinalsOf,
  setBit,
  without,
} from "./voter-index/columns/bitset";
export {
  type IndexReader,
  matchingOrdinals,
  profileVoters,
  withFilters,
} from "./voter-index/evaluate-filters";
export { openIndex } from "./voter-index/open-index";
export { changesSince } from "./voter-index/read-changes";
export { readListOrdinals } from "./voter-index/read-list-ordinals";
export {
  type Choices,
  offeredChoices,
  readQuestions,
} from "./voter-index/read-questions";
export { type AreaLayer, areaLayers } from "./voter-index/reading/area-layers";
export type { VoterIndex } from "./voter-index/voter-index";
export { offeredLayers } from "./layers/list-layers";
export { areaTable } from "./plan/area-table";
export { readGoal } from "./plan/read-goal";
export { setGoal } from "./plan/stored-goal";
export { addResults } from "./results/add-results";
