import { tabsFor } from "./destinations";

test.each([
  ["admin", ["Home", "Lists", "Turfs", "Team", "More"]],
  ["finance", ["Home", "Donors", "Call time", "Assistant", "Profile"]],
  ["volunteer", ["Home", "Assistant", "Profile"]],
] as const)("a phone shows the %s their own tabs", (role, labels) => {
  expect(tabsFor(role).tabs.map(({ label }) => label)).toEqual(labels);
});
