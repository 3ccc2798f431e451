import { describe, expect, it } from "vitest";

import { buildingKey, parseAddress } from "./parse-address";
import { normalizeUnit } from "./units";

describe("parseAddress", () => {
  it.each([
    ["412 1/2 N Elm St", "412 1/2", "N ELM ST", ""],
    ["250 N 1/2 St", "250", "N 1/2 ST", ""],
    ["12B Avenue A", "12B", "AVE A", ""],
    ["12 B Oak Street", "12B", "OAK ST", ""],
    ["1200 K St N.W.", "1200", "K ST NW", ""],
    ["6987 Highway 87 N", "6987", "HWY 87 N", ""],
    ["4770 US-90 W", "4770", "HWY 90 W", ""],
    ["100 FL 87", "100", "HWY 87", ""],
    ["7 County Road 191A", "7", "CR 191A", ""],
    ["455 E 300 S", "455", "E 300 S", ""],
    ["37-11 35th Ave #2F", "37-11", "35 AVE", "2F"],
    ["N64 W23760 Main St", "N64W23760", "MAIN ST", ""],
    ["9 Saint Mary's Street, Lot 12", "9", "ST MARYS ST", "12"],
    ["9 Old Lot Road", "9", "OLD LOT RD", ""],
    ["18 Oak Rd #RD", "18", "OAK RD", ""],
    ["12 Oak St, Milton, FL 32570", "12", "OAK ST", expect.any(String)],
    ["PO Box 502", null, "PO BOX 502", ""],
  ])("reads %s", (address, number, street, unit) => {
    expect(parseAddress(address)).toMatchObject({ number, street, unit });
  });
});

describe("buildingKey", () => {
  it("is the same for every spelling of one building", () => {
    expect(buildingKey("12 OAK STREET Apt 3", "32570")).toBe(
      buildingKey("12  Oak St.", "32570"),
    );
    expect(buildingKey("5 West Fifth Avenue")).toBe(buildingKey("5 W 5th Ave"));
  });

  it("keeps 412 and 412 1/2 apart, and the same address in two ZIPs", () => {
    expect(buildingKey("412 Elm St")).not.toBe(buildingKey("412 1/2 Elm St"));
    expect(buildingKey("412 Elm St", "32570")).not.toBe(
      buildingKey("412 Elm St", "32571"),
    );
  });
});

describe("normalizeUnit", () => {
  it("gives one spelling for a unit", () => {
    expect(
      ["Apt. 4-b", "#4B", "Unit 04 B", "apt4b"].map(normalizeUnit),
    ).toEqual(Array(4).fill("4B"));
  });

  it("keeps building 1, apartment 12 apart from building 11, apartment 2", () => {
    expect(normalizeUnit("Bldg 1 Apt 12")).not.toBe(
      normalizeUnit("Bldg 11 Apt 2"),
    );
  });
});
