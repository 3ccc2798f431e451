import { expect, test } from "vitest";

import { visibleSelection } from "./visible-selection";

const layers = [{ areaPrefix: "2:" }];

test("a selection that the map shows is left alone", () => {
  expect(visibleSelection({ areaIds: ["2:0"] }, layers)).toBeUndefined();
});

test("approximate precincts become a chip once real boundaries replace them", () => {
  expect(
    visibleSelection({ areaIds: ["p:Oak", "p:7"], hasPhone: true }, layers)
      ?.filters,
  ).toEqual({
    areaIds: [],
    precincts: ["Oak", "7"],
    hasPhone: true,
  });
});

test("other unseen areas are cleared with a word", () => {
  expect(
    visibleSelection({ areaIds: ["1:0", "p:Oak", "2:0"] }, layers),
  ).toEqual({
    filters: { areaIds: ["2:0"] },
    news: expect.stringContaining("Cleared 2 selected areas"),
  });
});
