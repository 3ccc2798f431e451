export { VoidsScreen as default } from "~/features/voids/VoidsScreen";
