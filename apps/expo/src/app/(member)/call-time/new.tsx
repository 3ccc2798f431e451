export { NewBlockScreen as default } from "~/features/call-time/NewBlockScreen";
