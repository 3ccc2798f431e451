export { addLayer } from "./add-layer";
export { warmOutlinesChore } from "./approximate-shapes";
