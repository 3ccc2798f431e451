// The control is a second campaign, to which the voided captures are never sent.
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

import { MINUTE_MS } from "@field/rules/platform/durations";
import { seededRandom } from "@field/rules/platform/seeded-random";
import {
  DOOR_OUTCOMES,
  PHONE_OUTCOMES,
} from "@field/validators/platform/outcomes";

import {
  LOWER_48,
  newPetitionDrive,
  newPhoneBank,
  SIGNERS,
  testServer,
} from "../../testing";

const START = Date.parse("2026-10-05T15:00Z");
const at = (minute) => new Date(START + minute * MINUTE_MS).toISOString();
const PEOPLE = [0, 0, 1, 2, 3, 4].map((line, n) => ({
  firstName: `Voter${n}`,
  phone: `+1850555010${line}`,
  sparePhones: [`+1850555010${(line + 1) % 5}`],
}));
const STRANGER = { ...SIGNERS.ada, name: "Nobody Known" };
const CALL_OUTCOMES = [...PHONE_OUTCOMES, "talked", "do_not_call"];
const FILTERS = [
  {},
  { hasPhone: true },
  { quality: true },
  { contact: { contacted: true } },
  { statedSupport: [4, 5] },
  { lastOutcomes: ["talked", "refused", "not_home", "busy"] },
];

/** Captures that are made in order and uploaded out of it, among voids and undoings. */
function inventEvents(random) {
  const events = [];
  for (let minute = 1; minute < 200; minute += 4) {
    const amended = events.filter(({ channel }) => channel);
    const earlier = random.chance(0.3) ? random.pick(amended) : undefined;
    const channel =
      earlier?.channel ?? random.pick(["phone", "phone", "door", null]);
    const outcomes = channel === "phone" ? CALL_OUTCOMES : DOOR_OUTCOMES;
    events.push({
      kind: "upload",
      minute: minute + random.pick([0, 0, 10, 90]) + events.length / 100,
      captured: minute,
      member: earlier?.member ?? random.between(0, 1),
      voter: earlier?.voter ?? random.between(0, PEOPLE.length - 1),
      channel,
      earlier,
      call: earlier?.call ?? minute,
      outcome: earlier && random.chance(0.3) ? null : random.pick(outcomes),
      isSpare: random.chance(0.3),
      details: {
        support: random.between(1, 5),
        quality: random.chance(0.5),
        answers: { ask: ["Sign", "Voted", "", "Sign", ""][minute % 5] },
      },
      signer: random.pick([...Object.values(SIGNERS), STRANGER]),
    });
  }
  const uploads = [...events];
  for (let minute = 100.7; minute < 260; minute += 20) {
    const one = random.pick(uploads.filter((each) => each.minute < minute));
    const since = random.chance(0.2) ? null : minute - random.between(10, 80);
    const order = {
      kind: "void",
      minute,
      member: one.member,
      ...(random.chance(0.4) ? { one } : { since }),
    };
    events.push(order);
    if (order.since === null || random.chance(0.4))
      events.push({
        kind: "undo",
        minute: minute + random.between(1, 90),
        order,
      });
  }
  return events.sort((a, b) => a.minute - b.minute);
}

function withoutVoided(events) {
  const standing = events.filter(
    (each) =>
      each.kind === "void" && !events.some(({ order }) => order === each),
  );
  const reaches = ({ one, member, since, minute }, upload) =>
    one
      ? one.call === upload.call && upload.captured <= minute
      : member === upload.member &&
        upload.captured >= since &&
        upload.captured <= minute;
  return events.filter(
    (each) =>
      each.kind === "upload" && !standing.some((order) => reaches(order, each)),
  );
}

async function newWorld() {
  const server = await testServer();
  server.setClock(at(0));
  const bank = await newPhoneBank(PEOPLE);
  const { campaign } = bank;
  const effects = {
    Sign: { support: 5, tag: "Sign", followUp: "Yard sign" },
    Voted: { saysVoted: true },
  };
  await campaign.admin.ok("PUT", `/scripts/${bank.scriptId}`, {
    title: "Acting",
    body: "",
    questions: [
      { key: "ask", text: "Well?", options: Object.keys(effects), effects },
    ],
  });
  const members = [await bank.addCaller("Ana"), await bank.addCaller("Ben")];
  const assigneeIds = members.map(({ memberId }) => memberId);
  const drive = await newPetitionDrive(campaign, { assigneeIds });
  const turf = await campaign.admin.ok("POST", "/turfs", {
    name: "Riverside",
    listId: bank.listId,
    polygon: LOWER_48,
    scriptId: bank.scriptId,
    assigneeIds,
  });
  await campaign.admin.ok("POST", `/turfs/${turf.id}/dispatch`);
  await campaign.transact(({ sql, now }) =>
    sql(
      `insert into handout (campaign_id, assignment_id, member_id, voter_ordinal, phone, call_id, script_version_id, handed_at)
       select campaign_id, $2, caller, ordinal, number, id, (select current_version_id from script where campaign_id = $1), $4
       from voter, unnest($3::uuid[]) caller, unnest(phone || spare_phones) number where campaign_id = $1`,
      [campaign.id, bank.id, assigneeIds, now],
    ),
  );
  return { server, campaign, bank, turf, drive, members };
}

async function play(events) {
  const world = await newWorld();
  const { server, campaign, bank, turf, drive, members } = world;
  const ids = new Map();
  const idOf = (event) =>
    ids.get(event) ?? ids.set(event, randomUUID()).get(event);
  const steps = {
    async upload(event) {
      const { channel, voter, earlier } = event;
      const member = members[event.member];
      const stamp = { id: idOf(event), capturedAt: at(event.captured) };
      if (!channel)
        return member.ok("POST", "/signatures", {
          ...drive.capture(event.signer),
          ...stamp,
        });
      await member.log(bank.voters[voter], event.outcome, {
        ...stamp,
        ...event.details,
        channel,
        assignmentId: channel === "door" ? turf.id : bank.id,
        phone: event.isSpare
          ? PEOPLE[voter].sparePhones[0]
          : PEOPLE[voter].phone,
        supersedes: earlier && idOf(earlier),
      });
    },
    async void(event) {
      const { one, member, since } = event;
      const path = one
        ? `/results/${idOf(one)}`
        : `/members/${members[member].memberId}`;
      const { id } = await campaign.admin.ok(
        "POST",
        `${path}/void`,
        since ? { since: at(since) } : {},
      );
      ids.set(event, id);
    },
    undo: ({ order }) => campaign.admin.ok("DELETE", `/voids/${idOf(order)}`),
  };
  const firstVoid = events.find(({ kind }) => kind === "void");
  for (const event of events) {
    server.setClock(at(event.minute));
    // Fills the server's memory, which must then follow.
    if (event === firstVoid) await observe(world);
    await steps[event.kind](event);
  }
  server.setClock(at(400));
  return observe(world);
}

/** All that an admin can see of the results, with the random ids blanked. */
async function observe({ server, campaign, bank, turf, drive }) {
  const { admin } = campaign;
  const seen = {};
  for (const [name, path] of Object.entries({
    bank: `/phone-assignments/${bank.id}`,
    standings: `/phone-assignments/${bank.id}/standings`,
    report: `/phone-assignments/${bank.id}/report`,
    calls: `/phone-assignments/${bank.id}/export`,
    van: `/phone-assignments/${bank.id}/van-files`,
    blocks: "/do-not-call",
    turfs: "/turfs",
    turf: `/turfs/${turf.id}`,
    petitions: "/petitions",
    petition: `/petitions/${drive.id}`,
    signatures: `/petitions/${drive.id}/export`,
  }))
    seen[name] = await admin.ok("GET", path);
  for (const filters of FILTERS)
    seen[JSON.stringify(filters)] = await admin.ok("POST", "/voters/search", {
      filters,
    });
  seen.conversations = await admin.ok("POST", "/conversations/search", {});
  seen.tags = await campaign.transact(({ sql }) =>
    sql("select ordinal, tag from voter_tag order by 1", []),
  );
  seen.totals = (await admin.ok("GET", "/members")).members.map(
    ({ calls, doors }) => [calls, doors],
  );
  seen.queue = await campaign.transact(({ sql }) =>
    sql(
      `select voter_ordinal, priority, phone, finished, due_at, greatest(wakes_at, $2) as wakes_at, tries, attempted, contacted
       from queue_entry where campaign_id = $1 order by 1`,
      [campaign.id, server.services.now()],
    ),
  );
  return JSON.parse(
    JSON.stringify(seen).replace(/[\da-f]{8}-[\da-f-]{27}/g, "id"),
  );
}

test.each([1, 2, 3, 4])(
  "voiding and undoing in any order equals never having logged what stays voided (seed %i)",
  async (seed) => {
    const events = inventEvents(seededRandom(seed));
    const kept = withoutVoided(events);
    const uploads = events.filter(({ kind }) => kind === "upload");
    expect(kept.length).toBeGreaterThan(0);
    expect(kept.length).toBeLessThan(uploads.length);
    expect(await play(events)).toEqual(await play(kept));
  },
  120_000,
);
