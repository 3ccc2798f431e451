import type {
  MapAppearance,
  MapThemeName,
} from "@field/validators/platform/enums";

const day = {
  land: "#F4F2EC",
  water: "#CFDFEA",
  street: "#C9C5BA",
  streetEdge: "#5F6473",
  streetFar: "#FFFFFF",
  streetNear: "#FFFFFF",
  streetName: "#5F6473",
  area: "#D9DEEA",
  border: "#46506E",
  text: "#0E1530",
  halo: "#FFFFFF",
  selected: "#B45309",
  route: "#4F46E5",
  /** Least to most. One hue that changes in lightness reads with any colour vision, and belongs to no party. */
  shades: ["#E3F3EE", "#B5E0D6", "#7CC6BB", "#43A39E", "#1B7A7E"],
  /** From the greatest loss to the greatest gain. */
  swings: [
    "#8E5BB0",
    "#B794CE",
    "#DECBEA",
    "#EDEDED",
    "#B5E0D6",
    "#6BBDB3",
    "#1B7A7E",
  ],
};

export type MapTheme = typeof day;

export const MAP_THEMES: Record<MapThemeName, MapTheme> = {
  day,
  night: {
    land: "#0A1026",
    water: "#060A1A",
    street: "#39436A",
    streetEdge: "#0A1026",
    streetFar: "#F3EEDD",
    streetNear: "#39436A",
    streetName: "#A3A8B8",
    area: "#222C52",
    border: "#B4C0E4",
    text: "#FFFFFF",
    halo: "#0A1026",
    selected: "#FBBF24",
    route: "#A5B4FC",
    shades: ["#142B45", "#16495F", "#176B79", "#1F928F", "#45BDA6"],
    swings: [
      "#B585D6",
      "#82579F",
      "#503A6C",
      "#2A3048",
      "#165563",
      "#1D8586",
      "#45BDA6",
    ],
  },
};

export function mapThemeName(
  appearance: MapAppearance,
  systemIsDark: boolean,
): MapThemeName {
  if (appearance !== "auto") return appearance;
  return systemIsDark ? "night" : "day";
}

export interface GoogleStyleRule {
  featureType?: string;
  elementType?: string;
  stylers: Record<string, string>[];
}

/** The theme in Google's style format, which its phone SDKs and its tile sessions share. */
export function googleMapStyle(name: MapThemeName): GoogleStyleRule[] {
  const theme = MAP_THEMES[name];
  const paint = (elementType: string, color: string, featureType = "all") => ({
    featureType,
    elementType,
    stylers: [{ color }],
  });
  return [
    paint("geometry", theme.land),
    paint("geometry", theme.street, "road"),
    paint("geometry", theme.water, "water"),
    paint("labels.text.fill", theme.streetName),
    paint("labels.text.stroke", theme.halo),
    { featureType: "poi", stylers: [{ visibility: "off" }] },
    { featureType: "transit", stylers: [{ visibility: "off" }] },
  ];
}
