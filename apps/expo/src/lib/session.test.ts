import { storage } from "~/platform/storage";
import { readToken } from "~/platform/token-store";
import { accountOf, signInAs } from "~/testing/sign-in-as";
import { deviceStore } from "./device-store";
import { queryClient } from "./query-client";
import {
  changeServer,
  chooseCampaign,
  endSession,
  setSession,
  useSession,
} from "./session";

beforeEach(endSession);
afterEach(() => queryClient.clear());

test.each([
  ["admin", "volunteer", null],
  ["volunteer", "admin", "Ask about the bridge"],
] as const)(
  "going from %s to %s drops what was fetched, and leaves the draft as %j",
  (before, after, draft) => {
    signInAs("Ana", { role: before });
    deviceStore.set("draft", "Ask about the bridge");
    queryClient.setQueryData(["donors"], []);
    signInAs("Ana", { role: after });
    expect(queryClient.getQueryData(["donors"])).toBeUndefined();
    expect(deviceStore.get("draft")).toBe(draft);
  },
);

test("reading an unchanged account again redraws nothing", () => {
  signInAs("Ana");
  const before = useSession.getState();
  signInAs("Ana");
  expect(useSession.getState()).toBe(before);
});

test("when the open campaign ends, the other does not open until it is chosen", () => {
  signInAs("Ana");
  const left = accountOf("Ana", { campaignId: "other", memberId: "other" });
  for (let time = 0; time < 2; time++)
    setSession("Ana-token", left, useSession.getState().campaignId);
  expect(useSession.getState()).toMatchObject({
    member: null,
    ended: { campaignId: "campaign" },
  });
  chooseCampaign("other");
  expect(useSession.getState()).toMatchObject({
    member: { memberId: "other" },
    ended: null,
  });
});

/** The session of an app that starts now, with this phone's keychain and files. */
function sessionAtLaunch() {
  const files = require("~/platform/storage");
  const keychain = require("~/platform/token-store");
  let session;
  jest.isolateModules(() => {
    jest.doMock("~/platform/storage", () => files);
    jest.doMock("~/platform/token-store", () => keychain);
    session = require("./session").useSession.getState();
  });
  return session;
}

test("a session lasts through a restart, but the token that iOS keeps through a reinstall is dropped", () => {
  const server = "https://other.example.test";
  changeServer(server);
  setSession("Ana-token", null, null);
  expect(sessionAtLaunch()).toMatchObject({ server, token: "Ana-token" });

  storage.keys().forEach(storage.remove);
  expect(sessionAtLaunch()).toMatchObject({ token: null });
  expect(readToken()).toBeNull();
});
