import { AppState } from "react-native";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { outboxStore } from "~/features/platform/outbox/outbox-state";
import { queryClient } from "~/lib/api";
import { inventCall, inventClaim } from "~/testing/invent-calls";
import { signInAs } from "~/testing/sign-in-as";
import { standInServer } from "~/testing/stand-in-server";
import { SittingScreen } from "./SittingScreen";

jest.mock("expo-linking", () => ({ openURL: () => Promise.resolve(true) }));
jest.mock("~/platform/wake", () => ({ onWake: () => () => undefined }));
jest.mock("expo-router", () => ({
  useIsFocused: () => true,
  useFocusEffect: (effect: () => void) =>
    require("react").useEffect(effect, [effect]),
}));

const pass = (minutes: number) =>
  act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));

async function show(member: string) {
  signInAs(member);
  const claim = inventClaim([inventCall(1, "Ana"), inventCall(2, "Ben")]);
  claim.calls[0]!.voters[0]!.ballot = "rejected";
  const seen = standInServer(({ path }) =>
    path.includes("phone.next")
      ? [200, { result: { data: claim } }]
      : "offline",
  );
  render(
    <QueryClientProvider client={queryClient}>
      <SittingScreen assignmentId="bank" onFinish={jest.fn()} />
    </QueryClientProvider>,
  );
  await screen.findByText("Ana Example");
  return (procedure: string) =>
    seen.filter(({ path }) => path.includes(procedure)).length;
}

// SQLite loads in real time, which a wait on fake timers does not allow for.
beforeAll(outboxStore);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("on a phone, quality is offered only with Talked, and Next does not wait for the upload", async () => {
  await show("talker");
  const quality = () =>
    screen.queryByRole("switch", { name: /Quality conversation/ });
  fireEvent.press(screen.getByRole("button", { name: "Call (850) 555-0101" }));
  fireEvent.press(await screen.findByRole("radio", { name: "Refused" }));
  expect(quality()).toBeNull();
  fireEvent.press(screen.getByRole("radio", { name: "Talked" }));
  expect(quality()).not.toBeNull();
  fireEvent.press(screen.getByRole("button", { name: "Next" }));
  await screen.findByText("Ben Example");
});

test("the card shows the ballot, and support is not asked once an answer has set it", async () => {
  await show("asker");
  screen.getByText("Ballot needs curing");
  fireEvent.press(screen.getByRole("radio", { name: "Yes" }));
  screen.getByRole("radio", { name: "Talked", checked: true });
  expect(screen.queryByRole("radio", { name: "Strong support" })).toBeNull();
});

test("holds are renewed while the screen is in front, left alone behind the dialer, and freed on leaving", async () => {
  const requests = await show("idler");
  await pass(14);
  const renewals = requests("phone.next");
  expect(renewals).toBeGreaterThan(2);

  AppState.currentState = "background";
  await pass(14);
  expect([requests("phone.next"), requests("phone.leave")]).toEqual([
    renewals,
    0,
  ]);

  screen.unmount();
  await pass(1);
  expect(requests("phone.leave")).toBe(1);
});
