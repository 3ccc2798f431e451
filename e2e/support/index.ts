export { expect } from "@playwright/test";
export { accessibilityFaults, scrollsSideways } from "./accessibility";
export { DESKTOP, PHONE } from "./browser";
export { chooseFile } from "./choose-file";
export { test } from "./fixtures";
export {
  areasDrawn,
  drawnOnMap,
  isHighlighted,
  mapLook,
  mapSettled,
  moveMap,
  paintAt,
  screenPointOf,
  tapMap,
} from "./map";
