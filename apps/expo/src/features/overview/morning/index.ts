export { LazyMorningReport } from "./LazyMorningReport";
