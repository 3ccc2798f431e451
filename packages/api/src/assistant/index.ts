export { forgetHistory } from "./history";
