export { PhoneBankScreen as default } from "~/features/calls/live/PhoneBankScreen";
