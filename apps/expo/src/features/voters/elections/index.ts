export { BallotBadge } from "./BallotBadge";
export { VoterBallots } from "./VoterBallots";
