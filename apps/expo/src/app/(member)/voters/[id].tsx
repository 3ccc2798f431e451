export { VoterScreen as default } from "~/features/voters/detail/VoterScreen";
