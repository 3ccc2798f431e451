export { TurfScreen as default } from "~/features/turfs/detail/TurfScreen";
