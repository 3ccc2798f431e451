export { readVoters, readVotersByOrdinal } from "./read-voters";
export { toVoter, type VoterRow } from "./to-voter";
