export { TurfsScreen as default } from "~/features/turfs/TurfsScreen";
