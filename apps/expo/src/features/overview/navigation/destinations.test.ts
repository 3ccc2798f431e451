import { destinationsFor, isAt, mayOpen, tabsFor } from "./destinations";

test.each([
  ["admin", ["Home", "Map", "Calls", "Team", "More"]],
  ["finance", ["Home", "Donors", "Call time", "Assistant", "Profile"]],
  ["volunteer", ["Home", "Assistant", "Profile"]],
] as const)("a phone shows the %s their own tabs", (role, labels) => {
  expect(tabsFor(role).tabs.map(({ label }) => label)).toEqual(labels);
});

test.each([
  ["/layers/new", "Map"],
  ["/call/1", "Home"],
  ["/calls/1", "Calls"],
  ["/do-not-call", "Calls"],
  ["/call-time/new", "Call time"],
])("at %s the side rail marks %s alone", (pathname, label) => {
  expect(
    destinationsFor("admin").filter((place) => isAt(place, pathname)),
  ).toMatchObject([{ label }]);
});

test.each([
  ["/call/[id]", ["admin", "finance", "volunteer"]],
  ["/call-time/new", ["admin", "finance"]],
  ["/calls/new", ["admin"]],
  ["/listed-nowhere", ["admin"]],
])("%s opens for %j", (pathname, roles) => {
  expect(
    (["admin", "finance", "volunteer"] as const).filter((role) =>
      mayOpen(role, pathname),
    ),
  ).toEqual(roles);
});
