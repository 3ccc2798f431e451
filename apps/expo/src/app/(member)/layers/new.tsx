export { NewLayerScreen as default } from "~/features/map/layers/NewLayerScreen";
