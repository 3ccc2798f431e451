export { voidResult } from "./void-actions";
