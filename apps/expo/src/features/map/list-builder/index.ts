export { openOnMap } from "./reopen-list";
