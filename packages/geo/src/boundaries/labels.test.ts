import { expect, test } from "vitest";

import { areaLinker } from "./area-linker";
import { labelAreas } from "./label-areas";
import { labelFields } from "./label-fields";

const fieldsOf = (...rows: Record<string, string>[]) =>
  labelFields(
    rows.map((row) => ({
      shape: { type: "Polygon", coordinates: [] },
      fields: new Map(Object.entries(row)),
    })),
  );

test("the label field is guessed from its name and values, not from bookkeeping", () => {
  const fields = fieldsOf(
    { OBJECTID: "1", Shape_Area: "1.52", County: "Wake", Precinct: "101" },
    { OBJECTID: "2", Shape_Area: "2.71", County: "Wake", Precinct: "102" },
  );
  expect(fields[0].name).toBe("Precinct");
});

test("twins that no field tells apart are numbered, and so are unnamed areas", () => {
  expect(labelAreas(["7", "7", "7 (1)", undefined], [])).toEqual([
    "7 (1) (1)",
    "7 (2)",
    "7 (1) (2)",
    "Unnamed area",
  ]);
});

test("padding and filler words link, but a suffix does not", () => {
  const linkOf = areaLinker(["101", "1-80"], []);
  const values = [
    "0101",
    "101.0",
    "PCT 101",
    "Precinct No. 101",
    "01-080",
    "101 B",
    "1-80A",
    "180",
    "-",
  ];
  expect(values.map((value) => linkOf(value).areas)).toEqual([
    [0],
    [0],
    [0],
    [0],
    [1],
    [],
    [],
    [],
    [],
  ]);
});

test("an exact name wins over a code that two areas share", () => {
  expect(areaLinker(["01", "1"], [])("1").areas).toEqual([1]);
});

test("a county in the file's value picks among areas that share a code", () => {
  const fields = fieldsOf(
    { Precinct: "101", County: "WAKE" },
    { Precinct: "101", County: "Durham County" },
  );
  const linkOf = areaLinker(["101", "101"], fields);
  expect(linkOf("0101 (Durham)")).toEqual({ areas: [1], sure: true });
  expect(linkOf("101 (Orange)").sure).toBe(false);
});
