export { readDate } from "./imports/cells/read-date";
export { readPhones } from "./phone-numbers/read-phones";
export { toE164 } from "../platform/to-e164";
export {
  lockVoter,
  readVoters,
  readVotersByOrdinal,
} from "./records/read-voters";
export { toVoter, type VoterAreas, type VoterRow } from "./records/to-voter";
export { loadStreets } from "./streets/load-streets";
export { streetsInBounds } from "./streets/streets-in-bounds";
export { storedAnswers } from "./records/stored-answers";
export {
  currentElection,
  currentElectionStart,
  daysUntil,
  type ElectionRow,
  listElections,
} from "./elections/read-elections";
export {
  ballotCodeSql,
  currentBallotCodeSql,
  currentBallots,
  readBallotCodes,
  readBallots,
} from "./elections/read-ballots";
export { followCurrentElection } from "./elections/already-voted";
export {
  addElection,
  ensureElections,
  keepElection,
} from "./elections/save-elections";
export { setBallots } from "./elections/write-ballots";
export { listKeptFields, type KeptFieldRow } from "./kept/kept-fields";
export { keptCellSql, readKeptValues } from "./kept/kept-rows";
export { namedElection } from "./imports/history/named-election";
export { type Mover, type VoterMerge, votersChanged } from "./events";
export { mergedOrdinals, survivorOf } from "./records/merge-voters";
export { readTags } from "./records/read-tags";
