export { MoreScreen as default } from "~/features/overview/navigation/MoreScreen";
