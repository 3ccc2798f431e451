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

const CALLS = 4;
/** Read as the app starts, and again each time that it connects. */
const OPENING = ["/me", "auth.options", "notices.list", "floor.mine"];

/** A request with each value replaced by its type. */
const shapeOf = (path: string, body: string | null) => ({
  path,
  input: JSON.parse(body ?? "null", (_, value) =>
    typeof value === "object" ? value : typeof value,
  ),
});

const afterOpening = (requests: ReturnType<typeof shapeOf>[]) =>
  requests.filter(({ path }) => !OPENING.includes(path));

test("the benchmark's caller sends the same requests as the calling screen", async ({
  campaign,
  open,
  server,
}) => {
  const bank = await phoneBank(
    campaign,
    Array.from({ length: 12 }, () => ({})),
  );
  const page = await open(bank.volunteer, `${server.url}/health`);
  const fromApp: ReturnType<typeof shapeOf>[] = [];
  const streams: unknown[] = [];
  page.on("request", (request) => {
    const { pathname, searchParams } = new URL(request.url());
    const path = pathname.replace("/api/trpc/", "");
    if (path === "live.events")
      streams.push(JSON.parse(searchParams.get("input") ?? "null"));
    else if (request.headers().authorization)
      fromApp.push(shapeOf(path, request.postData()));
  });
  await page.goto(`${server.url}/app${bank.route}`);
  await watchDialer(page);
  await expect(voterOnScreen(page)).toBeVisible();
  const answered = (path: RegExp, step: () => Promise<void>) =>
    Promise.all([page.waitForResponse(path), step()]);
  for (let call = 0; call < CALLS; call++) {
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
  for (let call = 0; call < CALLS; call++)
    await caller.call({
      result: { outcome: "no_answer", notes: "" },
      callingMs: 400,
      wrappingUpMs: 400,
    });
  caller.disconnect();

  expect(afterOpening(fromScript)).toEqual(afterOpening(fromApp));
  expect(streams.length).toBeLessThanOrEqual(2);
  for (const read of OPENING)
    expect(
      fromApp.filter(({ path }) => path === read).length,
      read,
    ).toBeLessThanOrEqual(1 + streams.length);
  expect(streams.at(-1)).toEqual({ assignmentId: bank.id, as: "caller" });
});
