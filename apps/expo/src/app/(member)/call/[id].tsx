export { CallerScreen as default } from "~/features/phone/calling/CallerScreen";
