import { expect, test } from "vitest";

import { inStreetOrder } from "./street-order";

const ordered = (...places) =>
  inStreetOrder(
    places.map((place) => ({
      address: place.split("; ")[0],
      city: place.split("; ")[1] ?? null,
    })),
  ).map(({ address, side }) => `${address}: ${side}`);

test("doors go by street, side and number, however the street is spelled", () => {
  expect(
    ordered(
      "101 Oak St",
      "12B OAK STREET",
      "3 10th Ave",
      "9 Oak St.",
      "11 1/2 Oak St",
      "2 Oak St",
      "89-02 9th Ave",
      "Oak St",
    ),
  ).toEqual([
    "89-02 9th Ave: 9th Ave, even side",
    "3 10th Ave: 10th Ave, odd side",
    "9 Oak St.: Oak St, odd side",
    "11 1/2 Oak St: Oak St, odd side",
    "101 Oak St: Oak St, odd side",
    "2 Oak St: Oak St, even side",
    "12B OAK STREET: Oak St, even side",
    "Oak St: Oak St, no number",
  ]);
});

test("two towns' streets of one name stay apart", () => {
  expect(
    ordered("5 Main St; ASHBY", "3 Main St; Birchby", "1 Main St; Ashby"),
  ).toEqual([
    "1 Main St: Main St, Ashby, odd side",
    "5 Main St: Main St, Ashby, odd side",
    "3 Main St: Main St, Birchby, odd side",
  ]);
});
