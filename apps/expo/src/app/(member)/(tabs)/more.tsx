export { MoreScreen as default } from "~/features/navigation/MoreScreen";
