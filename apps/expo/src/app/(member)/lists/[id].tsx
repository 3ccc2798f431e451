export { ListScreen as default } from "~/features/map/lists/ListScreen";
