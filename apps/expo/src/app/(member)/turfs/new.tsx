export { NewTurfScreen as default } from "~/features/doors/turfs/editor/NewTurfScreen";
