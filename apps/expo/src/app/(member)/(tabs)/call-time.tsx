export { CallTimeScreen as default } from "~/features/call-time/CallTimeScreen";
