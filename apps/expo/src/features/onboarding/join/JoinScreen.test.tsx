import { QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { queryClient } from "~/lib/api";
import { changeServer, useSession } from "~/lib/session";
import { accountOf, signInAs } from "~/testing/sign-in-as";
import { standInServer } from "~/testing/stand-in-server";
import { JoinScreen } from "./JoinScreen";
import { routeForLink } from "./route-for-link";

const LINK = "https://field.example.test/app/join?code=ACDEFG&key=secret";
const INVITE = {
  campaignName: "Rivera for Council",
  role: "volunteer",
  returningName: null,
};

function openJoin(initialUrl: string) {
  const join = () => (
    <QueryClientProvider client={queryClient}>
      <JoinScreen />
    </QueryClientProvider>
  );
  renderRouter({ index: () => null, join }, { initialUrl });
}

beforeEach(() => changeServer("https://other.example.test"));

test("an installed app sends nothing to a link's server until it is trusted, and never the old token", async () => {
  signInAs("ana");
  const seen = standInServer(() => [200, INVITE]);
  openJoin(routeForLink(LINK));
  expect(screen.getByText("https://field.example.test")).toBeOnTheScreen();
  expect(screen.getByText(/signs you out/)).toBeOnTheScreen();
  expect(seen).toEqual([]);

  fireEvent.press(screen.getByText("Trust and continue"));
  expect(await screen.findByText("Rivera for Council")).toBeOnTheScreen();
  expect(useSession.getState().server).toBe("https://field.example.test");
  expect(seen).toEqual([
    { path: "/join/look-up", body: { code: "ACDEFG", key: "secret" } },
  ]);
});

test.each([
  "http://field.example.test",
  "http://203.0.113.7:3000",
  "http://172.32.0.1",
  "http://192.168.1.20.example.test",
])(
  "a link to %s, unencrypted and not local, is refused with the reason",
  (origin) => {
    const seen = standInServer(() => [200, INVITE]);
    openJoin(routeForLink(`${origin}/app/join?code=ACDEFG`));
    expect(screen.getByText(/one that starts with https/)).toBeOnTheScreen();
    expect(screen.queryByText("Trust and continue")).toBeNull();
    expect(seen).toEqual([]);
  },
);

test("a server on the room's Wi-Fi can be trusted, and the app says how to reach it", async () => {
  standInServer(() => "offline");
  openJoin(routeForLink("http://192.168.1.20:3000/app/join?code=GFEDCA"));
  fireEvent.press(screen.getByText("Trust and continue"));
  fireEvent.changeText(await screen.findByLabelText("Your name"), "Ana");
  fireEvent.press(screen.getByText("Join"));
  expect(await screen.findByText(/turn on Local Network/)).toBeOnTheScreen();
});

test("a code that is too short costs no guess", async () => {
  const seen = standInServer(() => [200, INVITE]);
  openJoin("/join");
  fireEvent.changeText(screen.getByLabelText("Invite code"), "acd");
  fireEvent.press(screen.getByText("Continue"));
  expect(
    await screen.findByText("An invite code has 6 letters and numbers."),
  ).toBeOnTheScreen();
  expect(seen).toEqual([]);
});

test("someone signed in joins with their own token, and opens the new campaign", async () => {
  signInAs("ana");
  const account = accountOf("ana");
  account.memberships.push(
    ...accountOf("ana", { campaignId: "second", memberId: "second-member" })
      .memberships,
  );
  const replies: Record<string, unknown> = {
    "/join/look-up": INVITE,
    "/join": { token: "ana-token", campaignId: "second" },
    "/me": account,
  };
  const seen = standInServer(({ path }) => [200, replies[path]]);
  openJoin("/join?code=ACDEFG");
  fireEvent.press(screen.getByText("Join"));
  expect(await screen.findByText("Not now")).toBeOnTheScreen();
  expect(seen.find(({ path }) => path === "/join")).toMatchObject({
    token: "ana-token",
    body: { name: "ana" },
  });
  expect(useSession.getState().member?.memberId).toBe("second-member");
});
