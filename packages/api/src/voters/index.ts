export { readVoters } from "./read-voters";
export { toVoter, type VoterRow } from "./to-voter";
