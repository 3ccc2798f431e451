export { TagSheet } from "./TagSheet";
