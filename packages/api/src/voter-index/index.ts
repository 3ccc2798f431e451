export {
  bitsetOf,
  both,
  countBits,
  either,
  emptyBitset,
  hasBit,
  ordinalsOf,
  setBit,
  without,
  type Bitset,
} from "./columns/bitset";
export {
  matchingOrdinals,
  profileVoters,
  withFilters,
  type IndexReader,
} from "./evaluate-filters";
export {
  collectGeometry,
  geometryCache,
  layerGeometry,
  parseGeometry,
} from "./layer-geometry";
export { openIndex, voterIndexes, warmVotersChore } from "./open-index";
export {
  areaLayers,
  countByArea,
  findLayer,
  voterProblems,
  type AreaLayer,
} from "./reading/area-layers";
export type { Evaluation } from "./reading/evaluate";
export { householdDots } from "./reading/household-dots";
export { matchText } from "./reading/match-text";
export { pageOf, type PageEnd } from "./reading/page-of";
export { shadeAreas } from "./reading/shade-areas";
export { changesSince } from "./read-changes";
export { readListOrdinals } from "./read-list-ordinals";
export { offeredChoices, readQuestions, type Choices } from "./read-questions";
export type { VoterIndex } from "./voter-index";
