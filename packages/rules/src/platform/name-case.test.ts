import { expect, it } from "vitest";

import { addressCase, nameCase } from "./name-case";

it("recases a name written in one case, and leaves a person's own spelling", () => {
  expect(
    ["JO ELLEN", "o'mckay-PEÑA".toUpperCase(), "de la Cruz", "李明"].map(
      nameCase,
    ),
  ).toEqual(["Jo Ellen", "O'McKay-Peña", "de la Cruz", "李明"]);
});

it("keeps the capitals of an address's letters and directions", () => {
  expect(
    ["12B NW 5TH ST", "9 st mary's rd", "APT 4B"].map(addressCase),
  ).toEqual(["12B NW 5th St", "9 St Mary's Rd", "Apt 4B"]);
});
