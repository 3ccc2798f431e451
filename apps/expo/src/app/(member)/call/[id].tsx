export { CallerScreen as default } from "~/features/phone-bank/CallerScreen";
