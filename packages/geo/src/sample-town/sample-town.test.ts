import { expect, test } from "vitest";

import { areaFinder } from "@field/rules/platform/point-in-polygon";

import { readStreetFile } from "../streets/read-street-file";
import { townBoundaries } from "./town-areas";
import { townStreetFile } from "./town-street-file";
import { townLots, townStreets } from "./town-streets";

test("every lot has its own address, and lies in the precinct and ward that it names", () => {
  const lots = townLots();
  expect(new Set(lots.map(({ address }) => address)).size).toBe(lots.length);
  for (const kind of ["precinct", "district"]) {
    const { features } = townBoundaries(kind);
    const find = areaFinder(features.map(({ geometry }) => geometry));
    expect(
      lots.filter(
        (lot) =>
          features[find(lot.lng, lot.lat)]?.properties.name !== lot[kind],
      ),
    ).toEqual([]);
  }
});

test("the town's street file reads as a Census file does", async () => {
  const { edges } = await readStreetFile(townStreetFile());
  expect(edges.map(({ name, line }) => ({ name, line }))).toEqual(
    townStreets().map(({ name, line }) => ({ name, line })),
  );
});
