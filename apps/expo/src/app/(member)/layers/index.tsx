export { LayersScreen as default } from "~/features/layers/LayersScreen";
