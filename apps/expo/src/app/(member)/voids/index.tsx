export { VoidsScreen as default } from "~/features/contacts/voids/VoidsScreen";
