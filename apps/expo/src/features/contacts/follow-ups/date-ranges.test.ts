import { dateRanges } from "./date-ranges";

it("runs each day from the device's midnight to the next, across a month's end", () => {
  const [today, yesterday, week] = dateRanges(new Date(2026, 10, 1, 18, 30));
  const midnight = (month: number, day: number) =>
    new Date(2026, month, day).toISOString();
  expect(today).toEqual({
    label: "Today",
    from: midnight(10, 1),
    until: midnight(10, 2),
  });
  expect(yesterday).toEqual({
    label: "Yesterday",
    from: midnight(9, 31),
    until: midnight(10, 1),
  });
  expect(week).toEqual({ label: "Last 7 days", from: midnight(9, 26) });
});
