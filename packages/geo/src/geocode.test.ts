import { existsSync, readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";

import { parseAddress } from "./address/parse-address";
import { countyOfZip } from "./counties";
import { geocode } from "./geocode";
import type { Geocoded } from "./geocode";
import { metresBetween } from "./point";
import { readStreetFile } from "./streets/read-street-file";
import type { StreetEdge } from "./streets/street-edge";
import { sidesByRoot } from "./streets/street-sides";
import { timeZoneAt } from "./time-zone";

function geocoderOn(edges: StreetEdge[], counties = ["12113"]) {
  const sides = sidesByRoot(edges);
  const streets = {
    counties: new Set(counties),
    sidesOf: (root: string) => sides.get(root) ?? [],
  };
  return (address: string, zip: string | null = "32570") =>
    geocode(parseAddress(address), zip, streets) as Geocoded;
}

function eastward(
  name: string,
  lat: number,
  left: string,
  right?: string,
  zip = "32570",
): StreetEdge {
  const range = (text?: string) =>
    text ? { from: text.split(" ")[0]!, to: text.split(" ")[1]!, zip } : null;
  return {
    name,
    line: [
      [-87.01, lat],
      [-87, lat],
    ],
    left: range(left),
    right: range(right),
  };
}

describe("geocode", () => {
  const place = geocoderOn([
    eastward("Oak St", 30.7, "101 199", "198 100"),
    eastward("N Elm Ave", 30.71, "1 99"),
    eastward("Example Ave", 30.72, "89-01 89-99"),
    eastward("J D Sample Rd", 30.74, "1 99"),
    eastward("Main St", 30.73, "1 99"),
    eastward("Main St", 30.4, "1 99", undefined, "32566"),
  ]);

  it("interpolates from the first vertex, on the side that has the number", () => {
    const [odd, even] = [place("103 Oak Street"), place("102 OAK ST")];
    expect(odd).toMatchObject({
      placement: "street",
      lng: expect.closeTo(-87.0097, 3),
    });
    expect(even).toMatchObject({
      placement: "street",
      lng: expect.closeTo(-87.0003, 3),
    });
    expect(metresBetween(odd, { ...odd, lat: 30.7 })).toBeCloseTo(9, 0);
    expect([odd.lat > 30.7, even.lat < 30.7]).toEqual([true, true]);
  });

  it("falls back to across the street, then to the end of the nearest range", () => {
    expect(place("50 N Elm Ave").placement).toBe("near");
    expect(place("50 N Elm Ave").lat).toBeLessThan(30.71);
    expect(place("301 N Elm Ave")).toMatchObject({
      placement: "near",
      lng: expect.closeTo(-87, 3),
    });
  });

  it("forgives a missing direction or type, but not a contradicting one", () => {
    expect(place("5 Elm").placement).toBe("street");
    expect(place("5 S Elm Ave")).toBe("unknown_street");
    expect(place("5 N Elm Ct")).toBe("unknown_street");
  });

  it("interpolates the suffix of a Queens number, and reads 121-123 as one building", () => {
    expect(place("89-51 Example Ave")).toMatchObject({
      placement: "street",
      lng: expect.closeTo(-87.005, 3),
    });
    expect(place("121-123 Oak St")).toEqual(place("121 Oak St"));
  });

  it("reads a lone letter as the street's initial or the house's, whichever is known", () => {
    expect(place("5 J D Sample Rd").lat).toBeCloseTo(30.74, 3);
    expect(place("103 B Oak St")).toEqual(place("103 Oak St"));
  });

  it("needs a ZIP only for a street name that two towns share", () => {
    expect(place("103 Oak St", null).zip).toBe("32570");
    expect(place("5 Main St", null)).toBe("no_zip");
    expect(place("5 Main St", "32566").lat).toBeCloseTo(30.4, 3);
  });

  it("places a ZIP that has no Census area by its street, or else by its town", () => {
    expect(place("103 Oak St", "32572").placement).toBe("street");
    expect(place("103 Newfangle St", "32572").placement).toBe("zip");
  });

  it("uses the ZIP area in a county without streets, and refuses an unknown ZIP", () => {
    expect(place("103 Oak St", "32501").placement).toBe("zip");
    expect(place("103 Oak St", "00000")).toBe("unknown_zip");
  });
});

it("finds the county of a ZIP on a barrier island", () => {
  expect(countyOfZip("33139")).toEqual({
    fips: "12086",
    name: "Miami-Dade County",
    state: "Florida",
  });
});

it("gives each side of a time zone line its own zone", () => {
  expect(timeZoneAt(30.1127, -85.2005)).toBe("America/Chicago");
  expect(timeZoneAt(29.8119, -85.303)).toBe("America/New_York");
});

const county = new URL(
  "../../../../shared/geo/santa-rosa-fl/",
  import.meta.url,
);

it("puts at least 115 of 119 real shops on their street, and 100 within 1 km", async ({
  skip,
}) => {
  skip(!existsSync(county), "needs the Census test data in ../shared/geo");
  const place = geocoderOn(
    (
      await readStreetFile(
        readFileSync(new URL("tl_2019_12113_addrfeat.zip", county)),
      )
    ).edges,
  );
  const shops = readFileSync(new URL("address-checkpoints.csv", county), "utf8")
    .trim()
    .split(/\r?\n/)
    .slice(1);
  const errors = shops.flatMap((shop) => {
    const [, address, , , zip, lat, lng] = shop.split(",");
    const found = place(address!, zip!.slice(0, 5) || null);
    return ["street", "near"].includes(found.placement)
      ? metresBetween(found, { lat: Number(lat), lng: Number(lng) })
      : [];
  });
  expect(errors.length).toBeGreaterThanOrEqual(115);
  expect(
    errors.filter((metres) => metres <= 1000).length,
  ).toBeGreaterThanOrEqual(100);
});
