export { NewPhoneBankScreen as default } from "~/features/calls/form/NewPhoneBankScreen";
