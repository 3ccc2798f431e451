export { CallTimeScreen as default } from "~/features/fundraising/call-time/CallTimeScreen";
