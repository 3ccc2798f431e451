export { BlockScreen as default } from "~/features/call-time/BlockScreen";
