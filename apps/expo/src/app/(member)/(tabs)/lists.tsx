export { ListsScreen as default } from "~/features/map/lists/ListsScreen";
