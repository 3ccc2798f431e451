export { DrawingBar } from "./DrawingBar";
export { FieldMap } from "./FieldMap";
export { MapPanel } from "./MapPanel";
export { useMapThemeName } from "./use-map-theme";
export { useShapeDrawing } from "./use-shape-drawing";
export type { ShapeDrawing } from "./use-shape-drawing";
export type {
  AreaLook,
  MapArea,
  MapHandle,
  MapInsets,
  MapPin,
  MapTap,
  MapView,
} from "./types";
export { CREDIT_ROOM } from "./map-metrics";
