export { creating, creatingFromUpload, type UnlessRepeated } from "./creating";
export { everyTime, type Once } from "./once";
