export { LayerScreen as default } from "~/features/map/layers/LayerScreen";
