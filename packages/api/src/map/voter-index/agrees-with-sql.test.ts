import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { sumBy } from "es-toolkit";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";

import { areaRows } from "@field/rules/map/area-table";
import { seededRandom } from "@field/rules/platform/seeded-random";
import { AREA_FIGURES } from "@field/validators/map/map-options";
import { BALLOT_STATUSES } from "@field/validators/voters/ballot-options";

import {
  addTestAttempts,
  addTestLayer,
  callerFor,
  newCampaign,
  snapshotVoters,
  startAfresh,
} from "../../testing";
import { areaTableAsSql } from "../../testing/area-table-as-sql";
import { filtersAsSql } from "../../testing/filters-as-sql";
import {
  inventAttempts,
  inventVoters,
  ISSUES,
  LANGUAGES,
  OUTCOMES,
  PARTIES,
  PRECINCTS,
  star,
  varyRecords,
} from "../../testing/varied-voters";

const TODAY = "2030-06-15";

const TAGS = ["Donor", "Union", "Yard sign"];

const ORDERS = {
  name: (way) => `last_name ${way}, first_name ${way}`,
  supportScore: (way) => `support_score ${way} nulls last`,
};

function arbitraryFilters(areaIds, shapes, listIds, electionIds) {
  const band = (min, max) =>
    fc.record(
      {
        min: fc.integer({ min, max: (min + max) >> 1 }),
        max: fc.integer({ min, max }),
      },
      { requiredKeys: [] },
    );
  const range = (min, max) =>
    fc.oneof(
      band(min, max),
      fc.array(fc.option(band(min, max), { freq: 3 }), { maxLength: 3 }),
    );
  const some = (values) => fc.subarray([...values, null]);
  const day = fc.constantFrom("1999-03-15", "2010-01-01", "2020-03-12");
  const each = {
    areaIds: fc.subarray(areaIds),
    shapes: fc.subarray(shapes),
    parties: some([...PARTIES, "Unheard-of"]),
    genders: some(["Female", "Male"]),
    precincts: some(PRECINCTS),
    districts: some(["1", "2"]),
    age: range(18, 80),
    voteHistoryCount: range(0, 4),
    supportScore: range(0, 100),
    hasPhone: fc.boolean(),
    alreadyVoted: fc.boolean(),
    statedSupport: some([1, 2, 3, 4, 5]),
    lastOutcomes: some(OUTCOMES),
    quality: fc.boolean(),
    contact: fc.record({
      contacted: fc.boolean(),
      since: fc.constantFrom(undefined, "2030-06-04", "2030-06-08"),
    }),
    answers: fc.record({ issue: some(ISSUES) }),
    languages: some(LANGUAGES),
    tags: some(TAGS),
    fields: fc
      .record({
        ward: fc.record({ values: some(["1", "2", 3, "4", "10", "11", "12"]) }),
        turnout: range(-5, 100),
        registered: fc.record({ min: day, max: day }, { requiredKeys: [] }),
        note: fc.record({ values: some(["Note 1", "Note 2"]) }),
      })
      .chain((all) => fc.subarray(Object.entries(all), { maxLength: 2 }))
      .map(Object.fromEntries),
    ballots: fc.array(
      fc.record({
        electionId: fc.constantFrom(...electionIds),
        statuses: fc.subarray([...BALLOT_STATUSES]),
      }),
      { maxLength: 2 },
    ),
    inLists: fc.subarray(listIds),
    notInLists: fc.subarray(listIds),
  };
  // A few filters at a time, or nearly every answer would be "nobody".
  return fc
    .subarray(Object.keys(each), { maxLength: 4 })
    .chain((names) =>
      fc.record(Object.fromEntries(names.map((name) => [name, each[name]]))),
    );
}

test("counts, options, pages, saved lists and the table of areas equal plain SQL and Turf, while voters keep changing and the server restarts", async () => {
  const random = seededRandom(11);
  const campaign = await newCampaign();
  const { transact, server } = campaign;
  let { admin } = campaign;
  server.setClock(`${TODAY}T18:00Z`);
  await admin.ok("POST", "/scripts", {
    title: "Issues",
    body: "Hello",
    questions: [{ key: "issue", text: "Which issue?", options: ISSUES }],
  });
  const voters = await campaign.addVoters(inventVoters(random, 500));
  await addTestAttempts(campaign, inventAttempts(random, voters));
  const listIds = [
    await campaign.addList(voters.slice(0, 300)),
    await campaign.addList(voters.slice(250, 400)),
  ];
  const electionIds = [];
  for (const date of ["2028-11-07", "2030-11-05"])
    electionIds.push(
      (await admin.ok("POST", "/elections", { name: date, date })).id,
    );
  await transact((scope) => varyRecords(scope, random, voters, electionIds));
  for (const [at, listId] of listIds.entries())
    await admin.ok("PUT", "/tags", { tag: TAGS[at], listId });
  const polygons = [-86.9, -86.7].map((lng) => ({
    type: "Polygon",
    coordinates: [star(random, lng, 30.6, 0.1), star(random, lng, 30.6, 0.03)],
  }));
  const layer = await addTestLayer(
    campaign,
    polygons.map((shape, at) => ({ name: String(at), shape })),
  );
  const shapes = [-86.85, -86.75].map((lng) => ({
    type: "Polygon",
    coordinates: [star(random, lng, 30.62, 0.09)],
  }));
  const areaIds = layer.areas.map(({ id }) => id);

  const wards = await admin.ok("PUT", "/fields/ward/layer", { isLayer: true });
  const { body: results } = await admin.upload(`/layers/${layer.id}/results`, {
    name: "Mayor.csv",
    content: "Precinct,Ada,Ben\n0,30,10\n1,5,20\n",
  });

  async function expected(
    { areaIds: tapped = [], shapes: drawn = [], ...chips },
    order = "",
  ) {
    const rows = await transact(({ sql }) =>
      sql(
        `select * from voter where ${filtersAsSql(chips, TODAY)} order by ${order} ordinal`,
        [campaign.id],
      ),
    );
    const chosen = [
      ...tapped.map((id) => polygons[areaIds.indexOf(id)]),
      ...drawn,
    ];
    const isInside = ({ lng, lat, placement }) =>
      placement !== "zip" &&
      chosen.some((shape) => booleanPointInPolygon([lng, lat], shape));
    return chosen.length ? rows.filter(isInside) : rows;
  }

  async function changeSomething() {
    const added = await campaign.addVoters(inventVoters(random, 2));
    await addTestAttempts(
      campaign,
      inventAttempts(random, [added[0], voters[random.between(200, 499)]]),
    );
    const other = voters[random.between(200, 499)];
    await transact((scope) =>
      varyRecords(scope, random, [added[0], other], electionIds),
    );
    await admin.trpc.tags[random.pick(["add", "remove"])].mutate({
      tag: random.pick(TAGS),
      voterId: other.id,
    });
    const { id } = voters[random.between(0, 199)];
    const [method, path, body] = random.pick([
      ["DELETE", ""],
      ["POST", "/move", { lng: -86.9 + random.next() * 0.2, lat: 30.65 }],
      [
        "PATCH",
        "",
        { changes: { party: random.pick(PARTIES), supportScore: null } },
      ],
    ]);
    expect([200, 404]).toContain(
      (await admin.request(method, `/voters/${id}${path}`, body)).status,
    );
  }

  /** One option of a chip that is counted only while open: the filter that it stands for, and its count. */
  async function openOption(filters) {
    const [name, part] = random.pick([
      ["languages"],
      ["tags"],
      ["ballots", random.pick(electionIds)],
      ...["ward", "turnout", "registered", "note"].map((key) => [
        "fields",
        key,
      ]),
    ]);
    const { options } = await admin.ok("POST", "/voters/summary", {
      filters,
      openChip: part ? `${name}:${part}` : name,
    });
    const chip = options[name].find(
      ({ key, electionId }) => (key ?? electionId) === part,
    );
    const { value, count } = random.pick(
      chip.statuses ?? chip.bands ?? chip.values ?? options[name],
    );
    const choice = {
      fields: {
        ...filters.fields,
        [part]: chip.bands ? [value] : { values: [value] },
      },
      ballots: [
        ...(filters.ballots ?? []).filter(
          ({ electionId }) => electionId !== part,
        ),
        { electionId: part, statuses: [value] },
      ],
    };
    return [{ [name]: choice[name] ?? [value] }, count];
  }

  async function checkTable(filters) {
    const [votes, pastId] = [
      random.between(1, 400),
      random.pick([undefined, electionIds[0]]),
    ];
    await admin.ok("PUT", "/goal", { votes, pastId });
    const [layerId, isIn] = random.pick([
      ["district", ({ district }, label) => district === label],
      [wards.id, ({ ward }, label) => ward === label],
      [
        layer.id,
        ({ lng, lat, placement }, label) =>
          placement !== "zip" &&
          booleanPointInPolygon([lng, lat], polygons[label]),
      ],
    ]);
    const table = await admin.ok("POST", "/areas/table", {
      ...{ layerId, filters },
      result: { contestId: results.contests[0].id, candidate: "Ada" },
    });
    const everyone = await transact(({ sql }) =>
      sql(areaTableAsSql(filters, TODAY, pastId), [campaign.id]),
    );
    const total = (rows, column) => sumBy(rows, (row) => Number(row[column]));
    expect(table.areaIds.length).toBeGreaterThan(1);
    for (const row of areaRows(table)) {
      const own = everyone.filter((voter) => isIn(voter, row.label));
      const share = total(own, "turnout") / total(everyone, "turnout");
      const [pastVotes, pastTotal] = {
        [areaIds[0]]: [30, 40],
        [areaIds[1]]: [5, 25],
      }[row.id] ?? [0, 0];
      expect(Math.abs(row.goal - votes * share)).toBeLessThan(1);
      expect(row).toMatchObject({
        ...Object.fromEntries(
          AREA_FIGURES.map((column) => [column, total(own, column)]),
        ),
        ...{ pastVotes, pastTotal, goal: row.goal },
        gap: row.goal - total(own, "supporters"),
      });
    }
  }

  async function restart() {
    const restarted = await startAfresh(server);
    onTestFinished(restarted.stop);
    admin = callerFor(restarted, campaign.admin.token);
  }

  let turn = 0;
  const check = async (filters, sort, descending) => {
    if (++turn % 10 === 5) await snapshotVoters(campaign);
    if (turn > 40 && turn % 10 === 0) await restart();
    await changeSomething();
    await checkTable(filters);
    const rows = await expected(
      filters,
      `${ORDERS[sort](descending ? "desc" : "asc")},`,
    );
    const { count, byArea } = await admin.ok("POST", "/voters/count", {
      filters,
      layerId: layer.id,
    });
    expect(count).toBe(rows.length);
    for (const id of areaIds)
      expect(byArea[id]).toBe(
        (await expected({ ...filters, areaIds: [id], shapes: [] })).length,
      );

    const { options, callableNumbers } = await admin.ok(
      "POST",
      "/voters/summary",
      { filters, withPrecincts: true },
    );
    expect(callableNumbers).toBe(
      new Set(
        rows.flatMap(({ phone, already_voted }) =>
          phone && !already_voted ? phone : [],
        ),
      ).size,
    );
    const optionOf = (
      name,
      wrap = (value) => [value],
      { value, count } = random.pick(options[name]),
    ) => [{ [name]: wrap(value) }, count];
    const list = options.lists.find(({ id }) => id === listIds[0]);
    for (const [choice, shown] of [
      await openOption(filters),
      optionOf(
        random.pick([
          "parties",
          "genders",
          "precincts",
          "districts",
          "statedSupport",
          "lastOutcomes",
        ]),
      ),
      optionOf(random.pick(["age", "supportScore", "voteHistoryCount"])),
      random.pick([
        optionOf(
          "answers",
          (value) => ({ issue: [value] }),
          random.pick(options.answers[0].options),
        ),
        [
          { contact: { ...filters.contact, contacted: false } },
          options.contact.no,
        ],
        [{ inLists: [list.id] }, list.in],
        [{ notInLists: [list.id] }, list.notIn],
        ...["hasPhone", "quality", "alreadyVoted"].map((name) => [
          { [name]: true },
          options[name].yes,
        ]),
      ]),
    ]) {
      expect([choice, shown]).toEqual([
        choice,
        (await expected({ ...filters, ...choice })).length,
      ]);
    }

    const paged = [];
    let cursor;
    do {
      const page = await admin.ok("POST", "/voters/search", {
        filters,
        sort,
        descending,
        limit: 97,
        cursor,
      });
      paged.push(...page.voters.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);
    expect(paged).toEqual(rows.map(({ id }) => id));

    const saved = await admin.ok("POST", "/lists", { name: "Saved", filters });
    expect([saved.count, await expected({ inLists: [saved.id] })]).toEqual([
      count,
      await expected(filters),
    ]);
  };

  await fc.assert(
    fc.asyncProperty(
      arbitraryFilters(areaIds, shapes, listIds, electionIds),
      fc.constantFrom("name", "supportScore"),
      fc.boolean(),
      check,
    ),
    { seed: 4, numRuns: 80, endOnFailure: true },
  );
});
