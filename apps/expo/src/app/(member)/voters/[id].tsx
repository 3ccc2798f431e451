export { VoterScreen as default } from "~/features/overview/voter/VoterScreen";
