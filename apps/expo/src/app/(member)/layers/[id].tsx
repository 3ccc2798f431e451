export { LayerScreen as default } from "~/features/layers/LayerScreen";
