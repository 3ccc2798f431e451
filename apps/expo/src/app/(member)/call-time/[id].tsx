export { BlockScreen as default } from "~/features/fundraising/call-time/BlockScreen";
