import { callBackSlots } from "./voter-time";

const plain = (time: string) => time.replace(/\s/g, " ");

test("call-back times are on the voter's clock, within calling hours, across a clock change", () => {
  // 20:10 in Pensacola on the Saturday before the clocks go back.
  const slots = callBackSlots(
    { from: "09:00", until: "21:00" },
    "America/Chicago",
    Date.parse("2026-11-01T01:10:00Z"),
  );
  expect(
    slots.slice(0, 2).map(({ at, day, time }) => [day, plain(time), at]),
  ).toEqual([
    ["Today", "8:30 PM", "2026-11-01T01:30:00.000Z"],
    ["Tomorrow", "9:00 AM", "2026-11-01T15:00:00.000Z"],
  ]);
});
