import { signInAs } from "~/testing/sign-in-as";
import { standInServer } from "~/testing/stand-in-server";
import { api, errorMessage, errorStatus, rest } from "./api";
import { useSession } from "./session";

const failureOf = (request: Promise<unknown>) =>
  request.catch((error: unknown) => error);

beforeEach(() => signInAs("ana"));

test("requests carry the token and the campaign", async () => {
  const seen = standInServer(() => [
    200,
    { result: { data: { notices: [] } } },
  ]);
  expect(await api.notices.list.query()).toEqual({ notices: [] });
  expect(seen).toMatchObject([{ token: "ana-token", campaignId: "campaign" }]);
});

test("a refusal reads the same through tRPC and REST", async () => {
  const message = "Only an admin can do that.";
  standInServer(({ path }) => [
    403,
    path === "/notices"
      ? { message }
      : { error: { message, code: -32003, data: { httpStatus: 403 } } },
  ]);
  for (const error of [
    await failureOf(api.notices.list.query()),
    await failureOf(rest.get("/notices")),
  ]) {
    expect([errorStatus(error), errorMessage(error)]).toEqual([403, message]);
  }
});

test("no connection and a proxy's error page get plain words, and keep the session", async () => {
  standInServer(() => "offline");
  expect(errorMessage(await failureOf(api.notices.list.query()))).toMatch(
    /^Can't reach the server/,
  );
  standInServer(() => [502, "<html>Bad gateway</html>"]);
  expect(errorMessage(await failureOf(api.notices.list.query()))).toBe(
    "Something went wrong. Try again.",
  );
  expect(useSession.getState().token).toBe("ana-token");
});

test("a late 401 for an earlier session does not end the new one", async () => {
  standInServer(() => [401, { message: "Sign in again." }]);
  const late = failureOf(rest.get("/me"));
  signInAs("ben");
  await late;
  expect(useSession.getState().token).toBe("ben-token");
  await failureOf(rest.get("/me"));
  expect(useSession.getState().token).toBeNull();
});
