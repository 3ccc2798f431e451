import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from "maplibre-gl";

import { MAP_THEMES } from "@field/rules/platform/map-themes";
import type { MapThemeName } from "@field/validators/platform/enums";

import { AREA_LABEL } from "./area-label";

const SOURCES = ["streets", "areas", "labels", "draft", "dots"] as const;
export type SourceName = (typeof SOURCES)[number];

function byZoom(...stops: number[]): ExpressionSpecification {
  return ["interpolate", ["linear"], ["zoom"], ...stops];
}

function byRank(major: number, minor: number): ExpressionSpecification {
  return ["case", ["get", "major"], major, minor];
}

/** At full size, a town's dots run together into one blot. */
function smallerFromAfar(size: string): ExpressionSpecification {
  return [
    "interpolate",
    ["linear"],
    ["zoom"],
    11.5,
    ["*", 0.3, ["get", size]],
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
    {
      id: "streets",
      source: "streets",
      type: "line",
      paint: {
        "line-color": theme.text,
        "line-opacity": byZoom(11, 0.1, 15, 0.14),
        "line-width": [
          "interpolate",
          ["linear"],
          ["zoom"],
          11,
          byRank(1.2, 0.5),
          14,
          byRank(3, 1.2),
          16,
          byRank(8, 5),
          19,
          byRank(34, 24),
        ],
      },
    },
    {
      id: "area-borders",
      source: "areas",
      type: "line",
      paint: {
        "line-color": theme.border,
        "line-opacity": byZoom(9, 0.3, 13, 0.7),
        "line-width": byZoom(9, 0.5, 14, 1.4),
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
    {
      id: "street-names",
      source: "streets",
      type: "symbol",
      minzoom: 14.5,
      layout: {
        "symbol-placement": "line",
        "text-field": ["get", "name"],
        "text-font": font,
        "text-size": 11,
      },
      paint: { "text-color": theme.streetName, ...halo },
    },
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
