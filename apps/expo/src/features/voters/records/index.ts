export { refetchVoters } from "./refetch-voters";
export { VoterList } from "./VoterList";
export { VoterRow } from "./VoterRow";
export { streetLine } from "./street-line";
export { RestoreButton } from "./RestoreButton";
export { VoterPair } from "./VoterPair";
export { VoterSearch } from "./VoterSearch";
