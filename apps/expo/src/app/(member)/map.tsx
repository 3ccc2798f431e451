export { ListBuilderScreen as default } from "~/features/list-builder/ListBuilderScreen";
