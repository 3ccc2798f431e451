export { NewBlockScreen as default } from "~/features/fundraising/call-time/NewBlockScreen";
