// The whole app as a phone runs it, against the real server. Only the native modules are stand-ins.
import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { AppState, Dimensions, Linking } from "react-native";
import { ExpoRoot } from "expo-router";
import {
  configure,
  fireEvent,
  getMockContext,
  render,
  screen,
  waitFor,
} from "expo-router/testing-library";

import { routeForLink } from "~/features/onboarding/join/route-for-link";
import { signIn } from "~/lib/account";
import { queryClient, rest } from "~/lib/api";
import { changeServer, useSession } from "~/lib/session";
import { isLive } from "~/lib/use-live";
import { readToken } from "~/platform/token-store";

jest.mock("react-native/Libraries/Network/RCTNetworking", () => ({
  default: require("../__mocks__/native-network").RCTNetworking,
}));
jest.mock("expo/src/winter/fetch/ExpoFetchModule", () =>
  require("../__mocks__/native-network"),
);
// Jest leaves out React Native's globals, and axios looks for this one as it loads.
jest.mock("axios", () => {
  global.XMLHttpRequest =
    require("react-native/Libraries/Network/XMLHttpRequest").default;
  return jest.requireActual("axios");
});

configure({ asyncUtilTimeout: 20_000 });

const server = fork("src/testing/serve-campaign.ts", {
  cwd: path.join(__dirname, "../../../packages/api"),
  execArgv: ["--import=tsx"],
});
const ended = once(server, "exit");
const started = once(server, "message");
let town;

const asAdmin = (method: string, url: string, data?: object) =>
  rest({
    method,
    url,
    data,
    headers: { Authorization: `Bearer ${town.adminToken}` },
  }).then((reply) => reply.data);
const newInvite = () => asAdmin("POST", "/invites", { role: "volunteer" });
const setBankStatus = (status: string) =>
  asAdmin("POST", "/api/trpc/phone.setStatus", { id: town.bankId, status });

// Not `renderRouter`, which fakes the timers.
const routes = getMockContext(path.join(__dirname, "app"));
const launch = (route: string) =>
  render(<ExpoRoot context={routes} location={route} />);

async function press(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

beforeAll(async () => {
  AppState.currentState = "active";
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1 },
  });
  // Replies come when they come, outside any `act`.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  // Compiles the screens while the server starts.
  for (const file of routes.keys())
    if (/_layout|join|\/call\/|\(tabs\)\/(index|map)/.test(file)) routes(file);
  [town] = await Promise.race([
    started,
    ended.then(() => Promise.reject(new Error("The server did not start."))),
  ]);
}, 240_000);
beforeEach(() => changeServer(town.url));
afterAll(async () => {
  queryClient.clear();
  server.disconnect();
  await ended;
});

test("an invite link leads through trust and a name to Home and its assignment", async () => {
  const { url } = await newInvite();
  changeServer("");
  launch(routeForLink(url));
  await press("button", "Trust and continue");
  await screen.findByText("Example for Council");
  fireEvent.changeText(screen.getByLabelText("Your name"), "Dana Lee");
  await press("button", "Join");
  await press("button", "Not now");
  expect(await screen.findByText("Tuesday calls")).toBeOnTheScreen();
  expect(useSession.getState()).toMatchObject({
    token: readToken(),
    member: { displayName: "Dana Lee", role: "volunteer" },
  });
});

test("a quality conversation is saved, and a pause arrives live and is lifted live", async () => {
  const { code } = await newInvite();
  const joined = await rest.post("/join", { code, name: "Mary Jo" });
  await signIn(joined.data.token);
  launch(`/call/${town.bankId}`);
  await screen.findByText("Ana Example");
  await waitFor(() => expect(isLive()).toBe(true));
  await press("button", "Call (850) 555-0110");
  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith("tel:+18505550110"),
  );
  await press("radio", "Talked");
  await press("switch", /Quality conversation/);
  fireEvent.changeText(
    screen.getByLabelText("Notes"),
    "Worried about the bridge",
  );
  await press("button", "Next");
  await screen.findByRole("button", { name: "Call (850) 555-0111" });
  await waitFor(async () =>
    expect(
      await asAdmin("GET", `/phone-assignments/${town.bankId}/report`),
    ).toMatchObject({
      attempts: 1,
      qualityConversations: 1,
    }),
  );

  await setBankStatus("paused");
  await screen.findByText(/Don't call Ben Example/);
  expect(screen.queryByRole("button", { name: /^Call \(/ })).toBeNull();
  await setBankStatus("open");
  await screen.findByRole("button", { name: /^Call \(/ });
});

test("tapped precincts are counted, filtered and taken away again", async () => {
  await signIn(town.adminToken);
  launch("/map");
  const countIs = (count: number) =>
    waitFor(() =>
      expect(screen.getByTestId("live-count")).toHaveTextContent(`${count}`),
    );
  const tap = ({ lng, lat }) =>
    fireEvent(screen.getByTestId("map"), "press", {
      nativeEvent: { coordinate: { longitude: lng, latitude: lat } },
    });
  fireEvent(await screen.findByTestId("map"), "mapReady");
  await waitFor(() => expect(screen.getAllByTestId("polygon")).toHaveLength(3));
  await countIs(5);

  tap(town.oak);
  await countIs(3);
  tap(town.pine);
  await countIs(4);
  await press("button", "Show details");
  await press("radio", "Charts");
  await press("checkbox", "Republican: 2");
  await countIs(2);
  tap(town.oak);
  await countIs(1);
});
