export { InactiveScreen as default } from "~/features/voters/records/InactiveScreen";
