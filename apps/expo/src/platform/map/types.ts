import type { ReactNode, Ref } from "react";

import type { Bounds, LngLat, Shape } from "@field/rules/platform/bounds";
import type { MapThemeName } from "@field/validators/platform/enums";

export interface MapArea {
  id: string;
  label?: string;
  geometry: Shape;
}

export interface AreaLook {
  fill?: string;
  /** A second line under the area's label, such as its count. */
  caption?: string;
}

export interface MapPin {
  id: string;
  at: LngLat;
  color: string;
  /** A few characters on the pin, so that colour is never the only signal. Without one it is a small dot. */
  symbol?: string;
  /** Drawn larger, with a ring: the open or the next one. */
  active?: boolean;
  /** What a screen reader says on a phone. */
  label?: string;
}

export interface MapLine {
  id: string;
  path: LngLat[];
  /** Left out: the theme's route colour. */
  color?: string;
}

export interface MapStreet {
  name: string;
  major: boolean;
  line: LngLat[];
}

export interface MapView {
  bounds: Bounds;
  /** As MapLibre counts it, on every platform: a town is about 12, a street 16. */
  zoom: number;
}

export interface MapTap {
  at: LngLat;
  /** A pin within a thumb's reach wins; `area` is then left out. */
  pin?: MapPin;
  area?: MapArea;
}

/** Room taken by whatever floats over the map; fitting keeps clear of it. */
export interface MapInsets {
  top?: number;
  bottom?: number;
  /** The height of a toolbar that stands `CREDIT_ROOM` above `bottom`. */
  toolbar?: number;
  /** Lifts the map's own buttons, where the toolbar leaves them no room beside it. */
  buttons?: number;
}

/** What is drawn. Memoize arrays and maps: a new one is uploaded again. */
export interface MapScene {
  /** Outlined, labelled and tappable. */
  areas?: readonly MapArea[];
  areaLooks?: ReadonlyMap<string, AreaLook>;
  /** Highlighted, while the map lies flat. They need not be among `areas`. */
  selected?: readonly MapArea[];
  previewed?: MapArea;
  pins?: readonly MapPin[];
  lines?: readonly MapLine[];
  /** The corners of a shape being drawn; see `useShapeDrawing`. */
  draft?: readonly LngLat[];
  /** Streets stored on the device, drawn when there is no other base map. */
  keptStreets?: MapStreet[];
  /** Tells a phone that its tiles may be missing, which its map never reports. */
  offline?: boolean;
  user?: { at: LngLat; avatar: ReactNode };
  /** Tilts the camera and keeps it on this point. Leave it out to lie flat again. */
  follow?: { at: LngLat; heading?: number };
}

export interface MapHandle {
  fitTo(bounds: Bounds): void;
  zoomBy(steps: number): void;
}

export type ToScreen = (at: LngLat) => { x: number; y: number };

/** What each back end implements. It reports raw positions; FieldMap decides what was hit. */
export interface MapCanvasProps extends MapScene {
  ref: Ref<MapHandle>;
  label: string;
  themeName: MapThemeName;
  initialBounds: Bounds;
  insets: MapInsets;
  view: MapView | undefined;
  onPress: (at: LngLat, toScreen: ToScreen) => void;
  /** A hover or a long press; undefined when the pointer leaves. */
  onPoint: (at: LngLat | undefined) => void;
  onViewChange: (view: MapView) => void;
}
