export { NewTurfScreen as default } from "~/features/turfs/editor/NewTurfScreen";
