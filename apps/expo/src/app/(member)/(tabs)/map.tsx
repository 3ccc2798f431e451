export { ListBuilderScreen as default } from "~/features/map/list-builder/ListBuilderScreen";
