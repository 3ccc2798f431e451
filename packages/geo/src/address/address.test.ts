import { describe, expect, it } from "vitest";

import { buildingKey, parseAddress } from "./parse-address";
import { splitTown } from "./split-town";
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
    ["9 Saint Mary's Street, Lot 12", "9", "ST MARYS ST", "LOT12"],
    ["9 Old Lot Road", "9", "OLD LOT RD", ""],
    ["18 Oak Rd #RD", "18", "OAK RD", ""],
    ["12 Oak St, Milton, FL 32570", "12", "OAK ST", expect.any(String)],
    ["9 Oak St 2nd Floor", "9", "OAK ST", "FL2"],
    ["9 Oak St Upper", "9", "OAK ST", "UPPR"],
    ["9 Oak St Front", "9", "OAK ST", "FRNT"],
    ["9 Ocean Front", "9", "OCEAN FRONT", ""],
    ["9 N Upper", "9", "N UPPER", ""],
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

  it("makes four doors of a floor, a lot and the apartments with their numbers", () => {
    expect(
      [
        "Floor 2",
        "2nd Fl",
        "Second Floor",
        "Flr 2",
        "Apt 2",
        "Lot 4",
        "Apt 4",
      ].map(normalizeUnit),
    ).toEqual(["FL2", "FL2", "FL2", "FL2", "2", "LOT4", "4"]);
  });

  it("keeps building 1, apartment 12 apart from building 11, apartment 2", () => {
    expect(normalizeUnit("Bldg 1 Apt 12")).not.toBe(
      normalizeUnit("Bldg 11 Apt 2"),
    );
  });
});

describe("splitTown", () => {
  it.each([
    ["12 BROADWAY SAN MARCOS 78666", "12 BROADWAY", "SAN MARCOS"],
    ["12 OAK CT CEDAR PARK TX 78613-1234", "12 OAK CT", "CEDAR PARK"],
    ["12 Oak St N St Louis MO 63101", "12 Oak St N", "St Louis"],
    ["12 Oak St Apt 2 Pace FL 32571", "12 Oak St Apt 2", "Pace"],
    ["12 Mill Creek Rd Pace, FL 32571", "12 Mill Creek Rd", "Pace"],
    ["12 Oak St 32570", "12 Oak St", ""],
    ["PO Box 32570", "PO Box 32570", undefined],
    ["12 County Road 32570", "12 County Road 32570", undefined],
  ])("parts %s", (address, street, town) => {
    const parts = splitTown(address);
    expect([parts.street, parts.town]).toEqual([street, town]);
  });
});
