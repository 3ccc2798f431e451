export { LayersScreen as default } from "~/features/map/layers/LayersScreen";
