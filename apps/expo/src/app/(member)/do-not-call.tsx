export { DoNotCallScreen as default } from "~/features/do-not-call/DoNotCallScreen";
