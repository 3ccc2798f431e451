import { randomUUID } from "node:crypto";
import { describe, expect, test, vi } from "vitest";
import { z } from "zod";

import { publicProcedure, router } from "./platform/trpc";
import {
  anIdOfEachKind,
  callerFor,
  callProcedure,
  everyProcedure,
  inputFor,
  newCampaign,
  newCanvass,
  newPetitionDrive,
  newPhoneBank,
  newUser,
  SIGNERS,
  testServer,
} from "./testing";

const CARD = [
  "id",
  "firstName",
  "lastName",
  "suffix",
  "age",
  "party",
  "city",
  "precinct",
];
const PRIVATE = {
  externalId: "PRIVATE-1",
  dob: "1961-07-19",
  address: "47 Hidden Hollow",
  phone: "+18505550147",
  gender: "Female",
  voteHistoryCount: 3,
  supportScore: 87,
};

const expectKeys = (object, keys) =>
  expect(Object.keys(object).sort()).toEqual(keys.toSorted());

/** The paths at which a JSON schema lets through something that it does not name. */
function openings(schema, path) {
  if (typeof schema !== "object") return [];
  const branches = schema.anyOf ?? schema.oneOf;
  if (!schema.type && !branches) return [path];
  return [
    ...[branches, schema.items, schema.prefixItems, schema.additionalProperties]
      .flat()
      .flatMap((inner) => openings(inner, path)),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, inner]) =>
      openings(inner, `${path}.${name}`),
    ),
  ];
}

test("every procedure has an output schema", () => {
  const without = everyProcedure.filter(({ output }) => !output);
  expect(without.map(({ name }) => name)).toEqual([]);
});

test("every field of a reply is declared, except within TopoJSON", () => {
  const open = everyProcedure
    .filter(({ output }) => output && !(output instanceof z.ZodVoid))
    .flatMap(({ name, output }) =>
      openings(
        z.toJSONSchema(output, {
          unrepresentable: "any",
          override: ({ zodSchema, jsonSchema }) => {
            if (zodSchema instanceof z.ZodDate) jsonSchema.type = "string";
          },
        }),
        name,
      ),
    );
  expect(open).toEqual(["layers.shapes.topology"]);
});

test("a reply that breaks its schema is withheld, and the log names the field but no value", async () => {
  const error = vi.fn();
  const { read } = router({
    read: publicProcedure
      .output(z.object({ voter: z.object({ age: z.number() }) }))
      .query(() => ({ voter: { age: PRIVATE.dob } })),
  }).createCaller({ services: { log: { error } } });
  await expect(read()).rejects.toThrow("Something went wrong on the server");
  expect(error.mock.calls[0][1]).toMatch(/^voter\.age: /);
  expect(JSON.stringify(error.mock.calls)).not.toContain(PRIVATE.dob);
});

test("a saved list still opens when its filters are past today's limits", async () => {
  const campaign = await newCampaign();
  const id = await campaign.addList(await campaign.addVoters(1));
  const filters = { parties: ["Long ".repeat(100)] };
  await campaign.transact(({ sql, campaignId }) =>
    sql("update saved_list set filters = $2 where campaign_id = $1", [
      campaignId,
      filters,
    ]),
  );
  expect(await campaign.admin.ok("GET", `/lists/${id}`)).toMatchObject({
    filters,
  });
});

test("the OpenAPI document describes the reply of every route", async () => {
  const { paths } = await callerFor(await testServer()).ok(
    "GET",
    "/openapi.json",
  );
  const replyOf = ({ method, path }) =>
    paths[path][method.toLowerCase()].responses[200].content;
  const vague = everyProcedure.filter(({ route }) => {
    const [{ schema }] = Object.values(replyOf(route));
    return !(schema.anyOf ?? schema.oneOf ?? [schema]).every(
      ({ type }) => type,
    );
  });
  expect(vague.map(({ name }) => name)).toEqual([]);
  expect(replyOf({ method: "POST", path: "/voters/count" })).toMatchObject({
    "application/json": {
      schema: {
        properties: { count: { type: "number" } },
        required: ["count"],
      },
    },
  });
  expectKeys(replyOf({ method: "GET", path: "/lists/{id}/export" }), [
    "text/csv",
  ]);
});

test("every read fits its schema, in the sample and in an empty campaign", async () => {
  const server = await testServer();
  const admin = callerFor(server, (await newUser(server)).token);
  const { campaignId } = await admin.ok("POST", "/sample");
  const ids = await anIdOfEachKind(server.services.database, campaignId);
  const empty = await newCampaign();
  const failed = new Set();
  for (const procedure of everyProcedure.filter(
    ({ type }) => type === "query",
  )) {
    const inputs = Object.values(ids).map((id) =>
      inputFor(procedure, id, false),
    );
    const read = async (caller, input) => {
      const { status } = await callProcedure(caller, procedure, input);
      if (status === 500) failed.add(procedure.name);
      return status;
    };
    await read(empty.admin, inputs[0]);
    for (const input of inputs) if ((await read(admin, input)) === 200) break;
  }
  expect([...failed]).toEqual([]);
});

describe.each(["volunteer", "finance"])("a %s member's device", (role) => {
  test("gets only the card of a voter whom they call, and an admin's the whole record", async () => {
    const { id, campaign, voters } = await newPhoneBank([PRIVATE]);
    const { admin } = campaign;
    const member = await campaign.addMember(role);
    const path = `/phone-assignments/${id}`;
    await admin.ok("PATCH", path, {
      assigneeIds: [admin.memberId, member.memberId],
    });

    expect(
      (await admin.ok("POST", `${path}/claim`)).calls[0].voters,
    ).toMatchObject([PRIVATE]);
    await admin.ok("POST", `${path}/leave`);

    for (const { calls } of [
      await member.ok("POST", `${path}/claim`),
      await member.trpc.phone.claim.mutate({ id }),
    ])
      expectKeys(calls[0].voters[0], [...CARD, "ballot", "history"]);

    await member.ok("POST", "/attempts/batch", {
      attempts: [
        {
          id: randomUUID(),
          voterId: voters[0].id,
          assignmentId: id,
          channel: "phone",
          outcome: "talked",
          capturedAt: new Date().toISOString(),
        },
      ],
    });
    expectKeys((await member.ok("GET", `${path}/recent`)).calls[0].voter, CARD);
  });

  test("gets only the card and door of a voter in their turf, and an admin's the whole record", async () => {
    const campaign = await newCampaign();
    const path = `/turfs/${(await newCanvass(campaign, [PRIVATE])).id}`;
    const member = await campaign.addMember(role);
    await campaign.admin.ok("PATCH", path, { assigneeIds: [member.memberId] });

    const { voters } = await member.ok("GET", path);
    expectKeys(voters[0], [...CARD, "address", "unit", "lat", "lng"]);
    const { stops } = await member.ok("GET", `${path}/packet`);
    expectKeys(stops[0].doors[0].voters[0], [...CARD, "ballot"]);
    expect((await campaign.admin.ok("GET", path)).voters).toMatchObject([
      PRIVATE,
    ]);
  });
});

test("a turf's packet holds the reader's own answers, and nobody else's", async () => {
  const campaign = await newCampaign();
  const script = await campaign.admin.ok("POST", "/scripts", {
    title: "Doors",
    body: "Hello.",
    questions: [
      { key: "issue", text: "Top issue?", options: ["Schools", "Roads"] },
    ],
  });
  const { id, volunteer, knock } = await newCanvass(campaign, 2, script.id);
  const partner = await campaign.addMember("volunteer");
  await campaign.admin.ok("PATCH", `/turfs/${id}`, {
    assigneeIds: [volunteer.memberId, partner.memberId],
  });
  await knock(0, "talked", { answers: { issue: "Schools" } });
  await knock(1, "talked", { answers: { issue: "Roads" } }, partner);

  const { results } = await volunteer.ok("GET", `/turfs/${id}/packet`);
  expect(
    Object.fromEntries(
      results.map(({ memberId, answers }) => [memberId, answers]),
    ),
  ).toEqual({
    [volunteer.memberId]: { issue: "Schools" },
    [partner.memberId]: {},
  });
});

test("a turf's packet tells a voter's language only if its script has that language", async () => {
  const campaign = await newCampaign();
  const script = await campaign.admin.ok("POST", "/scripts", {
    title: "Doors",
    body: "Hello.",
    translations: [{ language: "es", lines: [] }],
  });
  const { id, volunteer } = await newCanvass(
    campaign,
    [
      { firstName: "Rosa", language: "es-MX" },
      { firstName: "Linh", language: "vi" },
    ],
    script.id,
  );
  const { stops } = await volunteer.ok("GET", `/turfs/${id}/packet`);
  const voters = stops
    .flatMap(({ doors }) => doors)
    .flatMap(({ voters }) => voters);
  expect(
    Object.fromEntries(
      voters.map((voter) => [voter.firstName, voter.scriptLanguage]),
    ),
  ).toStrictEqual({ Rosa: "es", Linh: undefined });
});

test("a collector is told a signature's verdict, and nothing of the voter whom it matched", async () => {
  const { sign } = await newPetitionDrive(await newCampaign());
  expect(await sign(Object.values(SIGNERS)[0])).toEqual({
    status: "valid",
    validCount: 1,
    threshold: 2,
  });
});
