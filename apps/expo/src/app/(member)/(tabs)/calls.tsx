export { CallsScreen as default } from "~/features/phone/banks/CallsScreen";
