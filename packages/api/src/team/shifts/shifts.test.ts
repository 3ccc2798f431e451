import ICAL from "ical.js";
import { expect, test } from "vitest";

import { callerFor, joinByCode, newCanvass, weeklyShift } from "../../testing";

const signedUp = async (member) =>
  (await member.ok("GET", "/me/shifts")).shifts.map((one) => one.signedUp);
const attendance = async (admin, id) =>
  (await admin.ok("GET", `/shifts/${id}`)).people.map(
    ({ displayName, came }) => [displayName, came],
  );

async function readCalendar(member, id) {
  const text = await member.ok("GET", `/shifts/${id}/calendar`);
  return new ICAL.Component(ICAL.parse(text)).getFirstSubcomponent("vevent");
}

test("a shift's code signs a newcomer up, and on the day its link leads to the work", async () => {
  const { id, code, url, admin, server, bank } = await weeklyShift();
  const ana = await joinByCode(bank.campaign, "Ana", code);
  await admin.ok("POST", "/join", { code });
  expect((await admin.ok("GET", `/shifts/${id}`)).people).toMatchObject([
    { memberId: ana.memberId, came: false },
  ]);
  const open = (who) => who.ok("POST", "/join/look-up", { code: url });
  expect((await open(ana)).work).toBeUndefined();
  server.setClock("2030-03-05T08:00-06:00");
  expect((await open(ana)).work.path).toBe(`/call/${bank.id}`);
  const stranger = await open(callerFor(server));
  expect([stranger.shift.id, stranger.work]).toEqual([id, undefined]);

  server.setClock("2030-03-06T08:00-06:00");
  await ana.ok("POST", "/join", { code: url });
  expect(await signedUp(ana)).toEqual([true, false]);
});

test("the link lasts until the last week, and the typed code only 14 days", async () => {
  const { code, url, server } = await weeklyShift();
  const statusOf = async (entered) =>
    (
      await callerFor(server).request("POST", "/join", {
        code: entered,
        name: "Ana",
      })
    ).status;
  server.setClock("2030-03-18T12:00Z");
  expect([await statusOf(code), await statusOf(url)]).toEqual([409, 200]);
  server.setClock("2030-03-21T12:00Z");
  expect(await statusOf(url)).toBe(409);
});

test("logged work marks who came, for the shift, the roster and the invite, until it is voided", async () => {
  const { id, weekIds, admin, server, bank, join, callAt } =
    await weeklyShift();
  const [ana, ben, cy] = [
    await join("Ana"),
    await join("Ben"),
    await join("Cy"),
  ];
  const di = await bank.addCaller("Di");
  await ana.ok("PUT", `/me/shifts/${weekIds[1]}`);
  await ana.ok("PUT", `/me/shifts/${weekIds[2]}`);
  for (const caller of [ana, ben, di])
    await callAt("2030-03-05T18:10-06:00", caller);
  await callAt("2030-03-12T19:00-05:00", ana);
  server.setClock("2030-03-13T12:00Z");

  expect(await attendance(admin, id)).toEqual([
    ["Ana", true],
    ["Ben", true],
    ["Cy", false],
    ["Di", true],
  ]);
  expect((await cy.request("DELETE", `/me/shifts/${id}`)).status).toBe(409);
  const { members } = await admin.ok("GET", "/members");
  expect(members.slice(0, 3)).toMatchObject([
    { shiftsKept: 2, shiftsMissed: 0, shiftsAhead: 1, cameOnce: false },
    { shiftsKept: 1, shiftsMissed: 0, shiftsAhead: 0, cameOnce: true },
    { shiftsKept: 0, shiftsMissed: 1, shiftsAhead: 0, cameOnce: false },
  ]);
  expect((await admin.ok("GET", "/invites")).invites).toMatchObject([
    { shiftName: "Call night", joined: 3, started: 2, cameBack: 1 },
  ]);

  await admin.ok("POST", `/members/${ben.memberId}/void`, {});
  expect((await admin.ok("GET", "/shifts")).shifts[0]).toMatchObject({
    signUps: 3,
    kept: 1,
  });
});

test("an independent parser reads six o'clock on both sides of a clock change, with the text and link whole", async () => {
  const name = "Llamadas; café, y más \\ 🌻 ".repeat(2).trim();
  const place = "12 Example St, Room 2\nEND:VEVENT";
  const { weekIds, url, join } = await weeklyShift({ name, place });
  const ana = await join("Ana");
  const spans = [];
  for (const id of weekIds) {
    const event = await readCalendar(ana, id);
    const value = (key) => event.getFirstPropertyValue(key);
    expect(["uid", "summary", "location", "url"].map(value)).toEqual([
      id,
      name,
      place,
      url,
    ]);
    expect(value("description")).toContain(url);
    spans.push(["dtstart", "dtend"].map((key) => value(key).toJSDate()));
  }
  expect(spans).toEqual(
    [
      ["05", "-06:00"],
      ["12", "-05:00"],
      ["19", "-05:00"],
    ].map(([day, offset]) =>
      [18, 20].map((hour) => new Date(`2030-03-${day}T${hour}:00${offset}`)),
    ),
  );
});

test("a change or a cancellation reaches those who signed up", async () => {
  const { id, weekIds, admin, bank, join } = await weeklyShift();
  const ana = await join("Ana");
  await ana.ok("PUT", `/me/shifts/${weekIds[2]}`);
  const later = await bank.another({ name: "Later" });
  const terms = {
    name: "Call night",
    start: "2030-03-06T18:00:00-06:00",
    end: "2030-03-06T20:00:00-06:00",
    assignmentIds: [later.id],
  };
  const backwards = await admin.request("PUT", `/shifts/${id}`, {
    ...terms,
    end: terms.start,
  });
  expect(backwards.body.message).toMatch(/^end: /);
  await admin.ok("PUT", `/shifts/${id}`, terms);
  expect((await readCalendar(ana, id)).getFirstPropertyValue("sequence")).toBe(
    1,
  );
  await ana.ok("POST", `/phone-assignments/${later.id}/claim`);

  await admin.ok("DELETE", `/shifts/${weekIds[1]}`, { laterWeeks: true });
  expect(await signedUp(ana)).toEqual([true]);
  expect((await ana.ok("GET", "/notices")).notices).toHaveLength(2);
  await ana.ok("DELETE", `/me/shifts/${id}`);
  expect(await attendance(admin, id)).toEqual([]);
});

test("only its link opens a shift whose phone bank is for chosen callers", async () => {
  const { id, code, admin, bank, join } = await weeklyShift();
  await admin.trpc.phone.update.mutate({ id: bank.id, onlyAssignees: true });
  const outsider = await joinByCode(bank.campaign);
  expect((await admin.ok("GET", "/shifts")).shifts[0].openUrl).toBeNull();
  const { invites } = await admin.ok("GET", "/invites");
  expect(invites.find(({ everyPhoneBank }) => everyPhoneBank).work).toEqual([]);
  expect(await signedUp(outsider)).toEqual([]);
  expect((await outsider.request("PUT", `/me/shifts/${id}`)).status).toBe(403);
  expect(JSON.stringify(await readCalendar(outsider, id))).not.toContain(code);
  expect(await signedUp(await join("Ana"))).toEqual([true, false, false]);
});

test.each(["before", "after"])(
  "a weekly canvass gives a new turf to someone who signed up %s finishing last week's",
  async (when) => {
    const { id, url, weekIds, admin, server, bank, join } = await weeklyShift();
    const turfs = [
      await newCanvass(bank.campaign, 1),
      await newCanvass(bank.campaign, 1),
    ];
    const { name, start, end } = await admin.ok("GET", `/shifts/${id}`);
    await admin.ok("PUT", `/shifts/${id}`, {
      name,
      start,
      end,
      assignmentIds: turfs.map((turf) => turf.id),
    });
    const ana = await join("Ana");
    const path = async () =>
      (await ana.ok("POST", "/join/look-up", { code: url })).work?.path;
    const signUp = () => ana.ok("PUT", `/me/shifts/${weekIds[1]}`);

    server.setClock("2030-03-05T18:10-06:00");
    if (when === "before") await signUp();
    if ((await path()) !== `/canvass/${turfs[0].id}`) turfs.reverse();
    expect(await path()).toBe(`/canvass/${turfs[0].id}`);
    await turfs[0].knock(0, "talked", {}, ana);
    if (when === "after") await signUp();

    server.setClock("2030-03-12T18:00-05:00");
    if (when === "before") {
      expect(await path()).toBeUndefined();
      await ana.ok("POST", "/join", { code: url });
    }
    expect(await path()).toBe(`/canvass/${turfs[1].id}`);
  },
);
