export { NewLayerScreen as default } from "~/features/layers/NewLayerScreen";
