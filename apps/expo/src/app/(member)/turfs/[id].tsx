export { TurfScreen as default } from "~/features/doors/turfs/detail/TurfScreen";
