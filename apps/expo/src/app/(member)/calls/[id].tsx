export { PhoneBankScreen as default } from "~/features/phone/banks/live/PhoneBankScreen";
