import { expect, test } from "vitest";

import {
  callingHoursEnd,
  isCallingTime,
  nextCallingTime,
} from "./calling-hours";

const HOURS = { from: "09:00", until: "21:00" };
const CHICAGO = "America/Chicago";

test("calling hours include their start and not their end", () => {
  const times = ["14:59:59", "15:00:00", "02:59:59", "03:00:00"];
  expect(
    times.map((time) =>
      isCallingTime(HOURS, CHICAGO, new Date(`2027-01-05T${time}Z`)),
    ),
  ).toEqual([false, true, true, false]);
});

test.each([
  ["spring forward", "2027-03-14T04:00:30Z", "2027-03-14T14:00:00Z"],
  ["fall back", "2027-11-07T03:00:30Z", "2027-11-07T15:00:00Z"],
])(
  "calls resume at nine local time on the night that clocks %s",
  (_, night, morning) => {
    expect(nextCallingTime(HOURS, CHICAGO, new Date(night))).toEqual(
      new Date(morning),
    );
  },
);

test("hours may run to midnight", () => {
  expect(
    callingHoursEnd(
      { from: "09:00", until: "24:00" },
      CHICAGO,
      new Date("2027-01-05T20:00Z"),
    ),
  ).toEqual(new Date("2027-01-06T06:00Z"));
});
