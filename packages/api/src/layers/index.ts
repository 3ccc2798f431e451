export { addLayer } from "./add-layer";
