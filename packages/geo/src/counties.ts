import type { FeatureCollection } from "geojson";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import countyAtlas from "us-atlas/counties-10m.json" with { type: "json" };

import type { Shape } from "@field/rules/platform/bounds";
import { areaFinder } from "@field/rules/platform/point-in-polygon";
import type { AreaFinder } from "@field/rules/platform/point-in-polygon";
import type { County } from "@field/validators/voters/streets";

import type { Point } from "./point";
import { zipPoint } from "./zip-point";

type Atlas = Topology<
  Record<"counties" | "states", GeometryCollection<{ name: string }>>
>;

/** The outlines are simplified, so a point on a shore may need a nudge, in degrees, to be inside one. */
const NUDGES = [0, 0.01, 0.03, 0.1].flatMap(
  (step) =>
    [
      [step, 0],
      [-step, 0],
      [0, step],
      [0, -step],
    ] as const,
);

const PLANNING_REGIONS: County[] = Object.entries({
  "09110": "Capitol",
  "09120": "Greater Bridgeport",
  "09130": "Lower Connecticut River Valley",
  "09140": "Naugatuck Valley",
  "09150": "Northeastern Connecticut",
  "09160": "Northwest Hills",
  "09170": "South Central Connecticut",
  "09180": "Southeastern Connecticut",
  "09190": "Western Connecticut",
}).map(([fips, name]) => ({
  fips,
  name: `${name} Planning Region`,
  state: "Connecticut",
}));

/** The Census Bureau publishes streets for these, which are newer than the atlas. */
const NEWER_COUNTIES: County[] = [
  ...PLANNING_REGIONS,
  { fips: "02063", name: "Chugach", state: "Alaska" },
  { fips: "02066", name: "Copper River", state: "Alaska" },
];

let outlines: { counties: County[]; find: AreaFinder } | undefined;
const countyByZip = new Map<string, County | null>();

/** Louisiana has parishes. Alaska, the District, the territories and independent cities go by their bare names. */
function kindOfCounty(fips: string): string {
  if (fips.startsWith("22")) return " Parish";
  return /^(02|11|[67]|(24|29|32)5|51[5-9])/.test(fips) ? "" : " County";
}

function loadOutlines(): NonNullable<typeof outlines> {
  const atlas = countyAtlas as unknown as Atlas;
  const read = (layer: "counties" | "states") =>
    (
      feature(atlas, atlas.objects[layer]) as FeatureCollection<
        Shape,
        { name: string }
      >
    ).features;
  const states = new Map(
    read("states").map(({ id, properties }) => [id, properties.name]),
  );
  const areas = read("counties");
  return {
    counties: areas.map(({ id, properties }) => ({
      fips: String(id),
      name: properties.name + kindOfCounty(String(id)),
      state: states.get(String(id).slice(0, 2)) ?? "",
    })),
    find: areaFinder(areas.map(({ geometry }) => geometry)),
  };
}

export function countyAt({ lat, lng }: Point): County | null {
  outlines ??= loadOutlines();
  for (const [east, north] of NUDGES) {
    const county = outlines.counties[outlines.find(lng + east, lat + north)];
    if (county) return county;
  }
  return null;
}

export function countyByFips(fips: string): County | null {
  outlines ??= loadOutlines();
  return (
    [...outlines.counties, ...NEWER_COUNTIES].find(
      (county) => county.fips === fips,
    ) ?? null
  );
}

/** The county that holds a ZIP area's point. A ZIP may reach into others. */
export function countyOfZip(zip: string): County | null {
  if (!countyByZip.has(zip)) {
    const point = zipPoint(zip);
    countyByZip.set(zip, point && countyAt(point));
  }
  return countyByZip.get(zip) ?? null;
}
