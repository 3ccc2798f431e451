import { expect, test } from "vitest";

import { STARTER_SCRIPTS } from "@field/rules/contacts/starter-scripts";
import type { ScriptVersion } from "@field/validators/contacts/scripts";

import { newCampaign } from "../../testing";

const vote = { key: "vote", text: "With us?", options: ["Yes", "No"] };
const minimal = { title: "Hello", body: "Hi {firstName}", questions: [vote] };

test("a question needs only a key, text and options; with no options it is free text", async () => {
  const { admin } = await newCampaign();
  const { id } = await admin.ok<{ id: string }>("POST", "/scripts", {
    ...minimal,
    questions: [vote, { key: "why", text: "Why?", options: [] }],
  });
  const { questions } = await admin.ok<ScriptVersion>("GET", `/scripts/${id}`);
  expect(questions.map(({ kind }) => kind)).toEqual(["single", "text"]);
});

test("every starter script can be saved as it is", async () => {
  const { admin } = await newCampaign();
  for (const { content } of STARTER_SCRIPTS)
    expect(await admin.trpc.scripts.create.mutate(content)).toMatchObject(
      content,
    );
  expect((await admin.trpc.scripts.list.query()).scripts).toHaveLength(3);
});

test("a script is stored with its translations, one for each language", async () => {
  const { admin } = await newCampaign();
  const spanish = { language: "es", lines: [{ original: "Yes", text: "Sí" }] };
  const save = (...translations) =>
    admin.request("POST", "/scripts", { ...minimal, translations });
  const { id } = (await save(spanish)).body;
  expect((await admin.ok("GET", `/scripts/${id}`)).translations).toEqual([
    spanish,
  ]);
  expect((await save(spanish, spanish)).status).toBe(400);
  expect((await save({ ...spanish, language: "Spanish" })).status).toBe(400);
});

test("an edit adds a version and leaves the old one as it was", async () => {
  const { admin, addMember } = await newCampaign();
  const first = await admin.trpc.scripts.create.mutate(minimal);
  await admin.trpc.scripts.update.mutate({
    ...minimal,
    id: first.id,
    questions: [{ ...vote, text: "Against us?" }],
  });

  const volunteer = await addMember();
  expect(
    await volunteer.trpc.scripts.version.query({ id: first.versionId }),
  ).toEqual(first);
  expect(await admin.trpc.scripts.get.query({ id: first.id })).toMatchObject({
    version: 2,
    questions: [{ text: "Against us?" }],
  });
});

test("of two admins saving over the same version, the second is told", async () => {
  const { admin } = await newCampaign();
  const { id, versionId } = await admin.trpc.scripts.create.mutate(minimal);
  const save = () =>
    admin.request("PUT", `/scripts/${id}`, {
      ...minimal,
      baseVersionId: versionId,
    });
  const replies = await Promise.all([save(), save()]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("a deleted script leaves the list, and its versions stay readable", async () => {
  const { admin } = await newCampaign();
  const saved = await admin.trpc.scripts.create.mutate(minimal);
  await admin.trpc.scripts.remove.mutate({ id: saved.id });
  expect((await admin.trpc.scripts.list.query()).scripts).toEqual([]);
  expect(
    await admin.trpc.scripts.version.query({ id: saved.versionId }),
  ).toEqual(saved);
});

test("volunteers cannot write scripts, and other campaigns cannot read them", async () => {
  const { admin, addMember } = await newCampaign();
  const { versionId } = await admin.trpc.scripts.create.mutate(minimal);
  const [volunteer, other] = [await addMember(), await newCampaign()];
  expect((await volunteer.request("POST", "/scripts", minimal)).status).toBe(
    403,
  );
  expect(
    (await other.admin.request("GET", `/script-versions/${versionId}`)).status,
  ).toBe(404);
});

test.each([
  [{ title: " " }, "Enter a title."],
  [{ body: "x".repeat(10_001) }, "10,000 characters"],
  [{ questions: [vote, vote] }, "Two questions have this key."],
  [{ questions: [{ ...vote, key: "constructor" }] }, "reserved"],
  [{ questions: [{ ...vote, options: ["Yes", "Yes "] }] }, "are the same"],
  [
    { questions: [{ ...vote, showIf: { key: "vote", options: ["Yes"] } }] },
    "must come after",
  ],
  [
    {
      questions: [
        vote,
        { ...vote, key: "more", showIf: { key: "vote", options: ["Maybe"] } },
      ],
    },
    "answers lead here",
  ],
])("a faulty script is refused in plain words (%#)", async (fault, words) => {
  const { admin } = await newCampaign();
  const reply = await admin.request<{ message: string }>("POST", "/scripts", {
    ...minimal,
    ...fault,
  });
  expect(reply.status).toBe(400);
  expect(reply.body.message).toContain(words);
});
