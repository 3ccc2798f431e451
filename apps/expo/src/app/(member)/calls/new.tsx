export { NewPhoneBankScreen as default } from "~/features/phone/banks/form/NewPhoneBankScreen";
