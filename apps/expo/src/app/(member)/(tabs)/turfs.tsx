export { TurfsScreen as default } from "~/features/doors/turfs/TurfsScreen";
