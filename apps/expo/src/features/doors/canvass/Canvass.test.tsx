import { QueryClientProvider } from "@tanstack/react-query";
import { router } from "expo-router";
import {
  act,
  fireEvent,
  renderRouter,
  screen,
  waitFor,
  within,
} from "expo-router/testing-library";

import type { AttemptCapture } from "@field/validators/contacts/attempts";
import type { Stop, TurfPacket } from "@field/validators/doors/turfs";

import { Overlays } from "~/components/ui";
import { syncNow } from "~/features/platform/outbox";
import {
  outboxStore,
  storedEntries,
} from "~/features/platform/outbox/outbox-state";
import { queryClient } from "~/lib/api";
import { changeServer, useSession } from "~/lib/session";
import { signInAs } from "~/testing/sign-in-as";
import { standInServer } from "~/testing/stand-in-server";
import { CanvassScreen } from "./CanvassScreen";
import { keepTurf, keptTurf } from "./offline/kept-turfs";

jest.mock("~/platform/location", () => ({
  locationPermission: async () => "denied",
}));
const { camera } = require("react-native-maps");

/** A building `x` steps east, with these first names behind each of its doors. */
const stop = (address: string, x: number, ...doors: string[][]): Stop => ({
  id: address,
  address,
  side: `Oak St, ${parseInt(address) % 2 ? "odd" : "even"} side`,
  at: [-87 + x / 1000, 30],
  doors: doors.map((names, n) => ({
    id: `${address}/${n}`,
    unit: doors.length > 1 ? String(n + 1) : null,
    voters: names.map((firstName) => ({
      id: firstName,
      firstName,
      lastName: "Example",
      age: 40,
      party: null,
      city: null,
      precinct: null,
    })),
  })),
});

const TURF = {
  id: "turf",
  name: "Riverside",
  status: "dispatched",
  assignees: [],
  results: [],
  script: null,
  streets: [
    {
      name: "Oak St",
      major: false,
      line: [
        [-87, 30],
        [-86.99, 30],
      ],
    },
  ],
  stops: [
    stop("1 Oak St", 0, ["Ann"]),
    stop("3 Oak St", 3, ["Ben", "Bea"]),
    stop("9 Oak St", 9, ["Ed"], ["Flo", "Fay"], ["Gus"]),
    stop("4 Oak St", 4, ["Cy"], ["Di"]),
  ],
} as unknown as TurfPacket;

// SQLite loads in real time, which a wait on fake timers does not allow for.
beforeAll(outboxStore);

const mapLoads = async () =>
  fireEvent(await screen.findByTestId("map"), "mapReady");

let walkers = 0;

async function openOffline() {
  changeServer("https://field.example.test");
  signInAs(`walker${walkers++}`);
  queryClient.clear();
  standInServer(() => "offline");
  keepTurf(TURF);
  keepTurf({ ...TURF, id: "far", stops: [stop("1 Far Rd", 200, ["Zed"])] });
  const canvass = () => (
    <QueryClientProvider client={queryClient}>
      <CanvassScreen />
      <Overlays />
    </QueryClientProvider>
  );
  renderRouter({ "canvass/[id]": canvass }, { initialUrl: "/canvass/turf" });
  await mapLoads();
}

async function queued(): Promise<AttemptCapture[]> {
  const entries = await storedEntries(useSession.getState().member!);
  return entries.map(({ payload }) => payload as AttemptCapture);
}

const press = (...labels: string[]) =>
  labels.forEach((label) => fireEvent.press(screen.getByText(label)));
const tapPin = (address: string) =>
  fireEvent.press(screen.getByLabelText(new RegExp(`^${address}:`)));
const lines = () =>
  screen
    .getAllByTestId("polyline")
    .map(({ props }) =>
      props.coordinates.map(({ longitude }: { longitude: number }) =>
        Math.round((longitude + 87) * 1000),
      ),
    );

test("offline, the stored turf shows its streets, and a logged door changes its pin, the route and the progress", async () => {
  await openOffline();
  await waitFor(() =>
    expect(lines()).toEqual([
      [0, 10],
      [0, 3, 4, 9],
    ]),
  );
  tapPin("3 Oak St");
  press("Talked", "Save");
  expect(screen.getByText("Choose a name.")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("radio", { name: "Bea Example" }));
  press("Leans support", "Save");

  expect(await screen.findByLabelText("3 Oak St: Talked")).toBeOnTheScreen();
  expect(lines().at(-1)).toEqual([3, 4, 0, 9]);
  expect(screen.getByText("1 of 9 contacted")).toBeOnTheScreen();
  expect(await queued()).toMatchObject([
    { voterId: "Bea", outcome: "talked", support: 4, channel: "door" },
  ]);
});

test("Recenter fits the open turf, not another one 20 km away", async () => {
  await openOffline();
  fireEvent.press(screen.getByLabelText("Recenter"));
  expect(camera.animateToRegion.mock.lastCall[0].longitude).toBeCloseTo(
    -86.9955,
    4,
  );
});

test("an undo takes back a correction, a second tap half a second later does nothing, and a later one clears the door", async () => {
  await openOffline();
  tapPin("1 Oak St");
  press("Refused", "Save");
  await waitFor(() => expect(screen.queryByText("Save")).toBeNull());
  tapPin("1 Oak St");
  press("Correct");
  await screen.findByText("Save correction");
  press("Not home", "Save correction");
  await waitFor(() => expect(screen.queryByText("Save correction")).toBeNull());
  expect(screen.getByLabelText("1 Oak St: Not home")).toBeOnTheScreen();
  tapPin("1 Oak St");
  press("Undo");
  await screen.findByLabelText("1 Oak St: Refused");
  await act(() => jest.advanceTimersByTimeAsync(500));
  press("Undo");
  await act(() => jest.advanceTimersByTimeAsync(1_500));
  expect(await queued()).toHaveLength(3);
  press("Undo");

  expect(
    await screen.findByLabelText("1 Oak St: Not knocked"),
  ).toBeOnTheScreen();
  const all = await queued();
  expect(all).toMatchObject([
    { outcome: "refused" },
    { outcome: "not_home", supersedes: all[0]!.id },
    { outcome: "refused", supersedes: all[1]!.id },
    { outcome: null, supersedes: all[2]!.id },
  ]);
});

test("a two-unit address goes from its first door to its second", async () => {
  await openOffline();
  tapPin("4 Oak St");
  press("Not home", "Save");
  await screen.findByText("Di Example");
  press("Refused", "Save");
  await screen.findByText("1 of 9 contacted");
  expect((await queued()).map(({ voterId }) => voterId)).toEqual(["Cy", "Di"]);
});

test("in a building one tap logs a unit, another names who answered, and the rest can be marked not home", async () => {
  await openOffline();
  tapPin("9 Oak St");
  fireEvent.press(within(screen.getByLabelText("Unit 2")).getByText("Talked"));
  fireEvent.press(await screen.findByText("Fay Example"));
  fireEvent.press(await screen.findByText("Instead"));
  await waitFor(async () => expect(await queued()).toHaveLength(2));
  press("Mark the rest not home (2)");

  await screen.findByText("3 of 3 units knocked");
  expect(screen.getByText("1 of 9 contacted")).toBeOnTheScreen();
  expect(
    (await queued()).map(({ voterId, outcome }) => `${voterId} ${outcome}`),
  ).toEqual(["Flo talked", "Fay talked", "Ed not_home", "Gus not_home"]);
});

const standing = async () => {
  const all = await queued();
  return all
    .filter(({ id }) => !all.some(({ supersedes }) => supersedes === id))
    .map(({ voterId, outcome }) => `${voterId} ${outcome}`);
};
const inUnit2 = (label: string) =>
  fireEvent.press(
    within(screen.getByLabelText("Outcome for Unit 2")).getByText(label),
  );
const logBoth = async () => {
  const button = await screen.findByText("Log both");
  await act(async () => fireEvent.press(button));
};

test("in a unit's row, two residents each keep their own result", async () => {
  await openOffline();
  tapPin("9 Oak St");
  inUnit2("Talked");
  fireEvent.press(await screen.findByText("Fay Example"));
  await logBoth();
  inUnit2("Refused");
  await screen.findByText("2 of 9 contacted");
  expect(await standing()).toEqual(["Flo talked", "Fay refused"]);
});

test("when one of a unit's residents has moved, the other is still to be knocked", async () => {
  await openOffline();
  tapPin("9 Oak St");
  inUnit2("Moved");
  await screen.findByText("Not knocked · Fay Example");
  inUnit2("Not home");
  await logBoth();
  await screen.findByText("Not home · Fay Example");
  expect(await standing()).toEqual(["Flo moved", "Fay not_home"]);
});

test("one resident's answers do not become another's unasked", async () => {
  await openOffline();
  tapPin("3 Oak St");
  press("Talked");
  fireEvent.press(screen.getByRole("radio", { name: "Bea Example" }));
  press("Leans support");
  fireEvent.press(screen.getByRole("radio", { name: "Ben Example" }));
  await logBoth();
  await screen.findByRole("radio", { name: "Ben Example", checked: true });
  press("Save");
  await screen.findByText("2 of 9 contacted");
  expect(await queued()).toMatchObject([
    { voterId: "Bea", support: 4 },
    { voterId: "Ben", support: null },
  ]);
});

test("by street and side, the route finishes one side before it crosses", async () => {
  await openOffline();
  press("List", "By street and side", "Map");
  await mapLoads();
  tapPin("3 Oak St");
  press("Not home", "Save");
  await screen.findByLabelText("3 Oak St: Not home");
  expect(screen.getByTestId("next-stop")).toHaveTextContent("9 Oak St");
});

test("a synced door moves into the stored turf, and a refused one is shown at its door and not counted", async () => {
  await openOffline();
  tapPin("4 Oak St");
  press("Talked", "Save");
  await screen.findByText("Di Example");
  press("Talked", "Save");
  await screen.findByText("2 of 9 contacted");
  const [good, bad] = await queued();
  standInServer(() => [
    200,
    {
      accepted: [good!.id],
      rejected: [{ id: bad!.id, reason: "That voter was not found." }],
    },
  ]);
  await act(syncNow);

  expect(screen.getByText("1 of 9 contacted")).toBeOnTheScreen();
  expect(keptTurf("turf")?.results).toMatchObject([{ voterId: "Cy" }]);
  tapPin("4 Oak St");
  expect(screen.getByText("That voter was not found.")).toBeOnTheScreen();
});

test("typed notes are not thrown away without a question", async () => {
  await openOffline();
  tapPin("1 Oak St");
  fireEvent.changeText(screen.getByLabelText("Notes"), "Friendly dog");
  fireEvent.press(screen.getByLabelText("Close"));
  fireEvent.press(await screen.findByText("Keep editing"));
  expect(screen.getByDisplayValue("Friendly dog")).toBeOnTheScreen();
});

test("a door's notes outlast the screen until they are saved or discarded", async () => {
  await openOffline();
  const visit = (turfId: string) =>
    act(() => router.replace(`/canvass/${turfId}`));
  tapPin("1 Oak St");
  fireEvent.changeText(screen.getByLabelText("Notes"), "Friendly dog");
  visit("far");
  visit("turf");
  await mapLoads();
  fireEvent.press(await screen.findByLabelText(/^1 Oak St:/));
  expect(screen.getByDisplayValue("Friendly dog")).toBeOnTheScreen();

  press("Not home", "Save");
  await waitFor(() => expect(screen.queryByText("Save")).toBeNull());
  tapPin("1 Oak St");
  expect(screen.queryByDisplayValue("Friendly dog")).toBeNull();

  fireEvent.changeText(screen.getByLabelText("Notes"), "Cross cat");
  fireEvent.press(screen.getByLabelText("Close"));
  fireEvent.press(await screen.findByText("Discard"));
  await waitFor(() => expect(screen.queryByText("Save")).toBeNull());
  tapPin("1 Oak St");
  expect(screen.queryByDisplayValue("Cross cat")).toBeNull();
});

test("a door that an admin voided is open again after the next download", async () => {
  await openOffline();
  tapPin("1 Oak St");
  press("Refused", "Save");
  await screen.findByLabelText("1 Oak St: Refused");
  const accepted = (await queued()).map(({ id }) => id);
  standInServer(({ path }) =>
    path === "/attempts/batch"
      ? [200, { accepted, rejected: [] }]
      : [200, { result: { data: TURF } }],
  );
  await act(syncNow);
  expect(await queued()).toEqual([]);
  expect(screen.getByText("1 of 9 contacted")).toBeOnTheScreen();

  await act(() => queryClient.invalidateQueries({ queryKey: ["canvass"] }));
  expect(await screen.findByText("0 of 9 contacted")).toBeOnTheScreen();
  expect(keptTurf("turf")?.results).toEqual([]);
});
