import { signInAs } from "~/testing/sign-in-as";
import { standInServer } from "~/testing/stand-in-server";
import { api, errorMessage, postOnce } from "./api";

const SAVED = { result: { data: { id: "saved" } } };
const saveScript = (title = "Hello") =>
  api.scripts.create
    .mutate({ title, body: "Hello", questions: [] })
    .catch(errorMessage);
const idsOf = (seen: { body: unknown }[]) =>
  seen.map(({ body }) => (body as { requestId: string }).requestId);

beforeEach(() => signInAs("ana"));

test.each([
  ["tRPC", saveScript],
  ["REST", () => postOnce("/lists", { name: "All" }).catch(errorMessage)],
])(
  "over %s, every try has the same requestId until one succeeds",
  async (_, save) => {
    let tries = 0;
    const seen = standInServer(() =>
      ++tries === 1 ? "offline" : tries === 2 ? [502, ""] : [200, SAVED],
    );
    for (let tap = 0; tap < 4; tap++) await save();
    const [first, ...later] = idsOf(seen);
    expect(first).toMatch(/^[0-9a-f-]{36}$/);
    expect(later.map((id) => id === first)).toEqual([true, true, false]);
  },
);

test("an edit after a lost reply is neither dropped in silence nor saved as a twin", async () => {
  standInServer(() => [200, SAVED, { "x-changes-ignored": "true" }]);
  expect(await saveScript("Edited")).toContain("earlier try was saved");
});

test("the same tap hours later is a new request", async () => {
  const seen = standInServer(() => "offline");
  await saveScript();
  const clock = jest
    .spyOn(Date, "now")
    .mockReturnValue(Date.now() + 2 * 3_600_000);
  await saveScript();
  clock.mockRestore();
  expect(new Set(idsOf(seen)).size).toBe(2);
});
