import { expect, test } from "../support";
import {
  CALL,
  choose,
  phoneBank,
  press,
  voterOnScreen,
  watchDialer,
} from "../support/caller";
import { ScriptedCaller } from "../support/scripted-caller";

/** A request with each value replaced by its type. */
const shapeOf = (path: string, body: string | null) => ({
  path,
  input: JSON.parse(body ?? "null", (_, value) =>
    typeof value === "object" ? value : typeof value,
  ),
});

const byPath = (requests: ReturnType<typeof shapeOf>[]) =>
  requests.toSorted((a, b) => a.path.localeCompare(b.path));

test("the benchmark's caller sends the same requests as the calling screen", async ({
  campaign,
  open,
  server,
}) => {
  const bank = await phoneBank(campaign, [{}, {}, {}, {}, {}, {}, {}, {}]);
  const page = await open(bank.volunteer, `${server.url}/health`);
  const fromApp: ReturnType<typeof shapeOf>[] = [];
  const streams: unknown[] = [];
  page.on("request", (request) => {
    const { pathname, searchParams } = new URL(request.url());
    const path = pathname.replace("/api/trpc/", "");
    if (path === "live.events")
      streams.push(JSON.parse(searchParams.get("input") ?? "null"));
    // Starting the app asks who is signed in, whatever the screen.
    else if (request.headers().authorization && path !== "me.get")
      fromApp.push(shapeOf(path, request.postData()));
  });
  await page.goto(`${server.url}/app${bank.route}`);
  await watchDialer(page);
  await expect(voterOnScreen(page)).toBeVisible();
  const answered = (path: RegExp, step: () => Promise<void>) =>
    Promise.all([page.waitForResponse(path), step()]);
  for (let call = 0; call < 2; call++) {
    await answered(/floor\.report/, () => press(page, CALL));
    await answered(/floor\.report/, () => choose(page, "No answer"));
    await answered(/phone\.next/, () => press(page, "Next"));
  }
  await page.close();

  const fromScript: typeof fromApp = [];
  const caller = new ScriptedCaller(server, bank.volunteer, bank.id, {
    onReply: ({ path, input }) =>
      fromScript.push(shapeOf(path, JSON.stringify(input))),
  });
  await caller.sitDown();
  for (let call = 0; call < 2; call++)
    await caller.call({
      result: { outcome: "no_answer", notes: "" },
      callingMs: 400,
      wrappingUpMs: 400,
    });
  caller.disconnect();

  expect(byPath(fromScript)).toEqual(byPath(fromApp));
  expect(streams.at(-1)).toEqual({ assignmentId: bank.id, as: "caller" });
});
