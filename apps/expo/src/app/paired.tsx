export { PairedPhoneScreen as default } from "~/features/phone/pairing/PairedPhoneScreen";
