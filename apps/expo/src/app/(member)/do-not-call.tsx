export { DoNotCallScreen as default } from "~/features/contacts/do-not-call/DoNotCallScreen";
