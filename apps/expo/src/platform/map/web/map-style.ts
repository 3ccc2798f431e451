import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from "maplibre-gl";

import { MAP_THEMES } from "@field/rules/platform/map-themes";
import type { MapThemeName } from "@field/validators/platform/enums";

import { AREA_LABEL } from "./area-label";

const SOURCES = [
  "streets",
  "towns",
  "areas",
  "labels",
  "draft",
  "dots",
] as const;
export type SourceName = (typeof SOURCES)[number];

function byZoom(...stops: number[]): ExpressionSpecification {
  return ["interpolate", ["linear"], ["zoom"], ...stops];
}

function byRank(major: number, minor: number): ExpressionSpecification {
  return ["case", ["get", "major"], major, minor];
}

/** Each stop is a zoom, then the values for a main road and for a street. */
function byZoomAndRank(
  ...stops: [number, number, number][]
): ExpressionSpecification {
  const ranked = stops.flatMap(([zoom, major, minor]) => [
    zoom,
    byRank(major, minor),
  ]);
  return [
    "interpolate",
    ["linear"],
    ["zoom"],
    ...ranked,
  ] as ExpressionSpecification;
}

function streetWidth(edges: number): ExpressionSpecification {
  return byZoomAndRank(
    [8, 0.8 + edges, 0.4],
    [11, 1.6 + edges, 0.6 + edges / 2],
    [14, 3 + edges, 1.3 + edges],
    [16, 8 + edges, 5 + edges],
    [19, 34 + edges, 24 + edges],
  );
}

/** From further out, a town's name hides an area's. Nearer, it makes way. */
const TOWNS_LEAD_UNTIL = 11;

function smallerFromAfar(size: string): ExpressionSpecification {
  return [
    "interpolate",
    ["linear"],
    ["zoom"],
    11.5,
    ["*", ["get", "farScale"], ["get", size]],
    14,
    ["get", size],
  ];
}

/** The whole style, with empty sources. With no glyph address, labels use the app's own font. */
export function mapStyle(name: MapThemeName): StyleSpecification {
  const theme = MAP_THEMES[name];
  const font = ["Albert Sans SemiBold", "Albert Sans"];
  const { far, near, captionScale } = AREA_LABEL;
  const halo = { "text-halo-color": theme.halo, "text-halo-width": 1.4 };

  const streetNames = (major: boolean): LayerSpecification => ({
    id: major ? "road-names" : "street-names",
    source: "streets",
    type: "symbol",
    minzoom: major ? 9 : 13.5,
    filter: ["==", ["get", "major"], major],
    layout: {
      "symbol-placement": "line",
      "text-field": ["get", "name"],
      "text-font": font,
      "text-size": major ? 12 : 11,
    },
    paint: { "text-color": theme.text, ...halo },
  });
  const townNames = (minzoom: number, maxzoom: number): LayerSpecification => ({
    id: minzoom ? "towns-near" : "towns",
    source: "towns",
    type: "symbol",
    minzoom,
    maxzoom,
    layout: {
      "symbol-sort-key": ["get", "rank"],
      "text-field": ["get", "name"],
      "text-font": font,
      "text-size": byZoom(7, 11, 13, 16),
      "text-transform": "uppercase",
      "text-letter-spacing": 0.14,
      "text-variable-anchor": [
        "center",
        "bottom",
        "top",
        "left",
        "right",
        "bottom-left",
        "bottom-right",
        "top-left",
        "top-right",
      ],
      "text-radial-offset": minzoom ? 2 : 0.5,
    },
    paint: { "text-color": theme.text, ...halo, "text-halo-width": 2 },
  });

  const layers: LayerSpecification[] = [
    {
      id: "land",
      type: "background",
      paint: { "background-color": theme.land },
    },
    {
      id: "area-fills",
      source: "areas",
      type: "fill",
      paint: {
        "fill-color": [
          "to-color",
          ["coalesce", ["feature-state", "fill"], theme.area],
        ],
        // Fills thin out at street level, where the streets and dots matter more.
        "fill-opacity": byZoom(13.5, 0.85, 15.5, 0.25),
        "fill-antialias": false,
      },
    },
    // A light line and a dark one together, so that one of them shows on any shade.
    {
      id: "street-edges",
      source: "streets",
      type: "line",
      layout: { "line-join": "round" },
      paint: {
        "line-color": theme.streetEdge,
        "line-opacity": byZoomAndRank([11, 0.6, 0.35], [14, 0.6, 0.5]),
        "line-width": streetWidth(1.6),
      },
    },
    {
      id: "streets",
      source: "streets",
      type: "line",
      layout: { "line-join": "round" },
      paint: {
        // At street level the fills have thinned, and a wide bright line would outshine the pins.
        "line-color": [
          "interpolate",
          ["linear"],
          ["zoom"],
          13.5,
          theme.streetFar,
          15.5,
          theme.streetNear,
        ],
        "line-opacity": byZoomAndRank([11, 0.9, 0.55], [15, 1, 1]),
        "line-width": streetWidth(0),
      },
    },
    {
      id: "area-borders",
      source: "areas",
      type: "line",
      paint: {
        "line-color": theme.border,
        "line-opacity": byZoom(9, 0.3, 11.5, 0.85),
        "line-width": byZoom(9, 0.5, 12, 1.8),
      },
    },
    {
      id: "draft-fill",
      source: "draft",
      type: "fill",
      filter: ["==", ["geometry-type"], "Polygon"],
      paint: { "fill-color": theme.selected, "fill-opacity": 0.18 },
    },
    {
      id: "draft-edge",
      source: "draft",
      type: "line",
      layout: { "line-join": "round", "line-cap": "round" },
      paint: { "line-color": theme.selected, "line-width": 2.5 },
    },
    streetNames(false),
    streetNames(true),
    {
      id: "dots",
      source: "dots",
      type: "circle",
      paint: {
        "circle-radius": smallerFromAfar("radius"),
        "circle-color": ["get", "color"],
        "circle-stroke-color": ["get", "ringColor"],
        "circle-stroke-width": smallerFromAfar("ringWidth"),
      },
    },
    townNames(TOWNS_LEAD_UNTIL, 14.5),
    {
      id: AREA_LABEL.layer,
      source: "labels",
      type: "symbol",
      layout: {
        "text-field": [
          "format",
          ["get", "label"],
          {},
          ["get", "caption"],
          { "font-scale": captionScale },
        ],
        "text-font": font,
        "text-size": byZoom(far.zoom, far.size, near.zoom, near.size),
        "text-padding": 4,
      },
      paint: { "text-color": theme.text, ...halo },
    },
    townNames(0, TOWNS_LEAD_UNTIL),
    {
      id: "draft-corners",
      source: "draft",
      type: "circle",
      filter: ["==", ["geometry-type"], "Point"],
      paint: {
        "circle-radius": 5,
        "circle-color": theme.halo,
        "circle-stroke-color": theme.selected,
        "circle-stroke-width": 2.5,
      },
    },
  ];

  const data = { type: "FeatureCollection" as const, features: [] };
  return {
    version: 8,
    name,
    transition: { duration: 0 },
    sources: Object.fromEntries(
      SOURCES.map((source) => [source, { type: "geojson", data }]),
    ),
    layers,
  };
}
