import { expect, test, vi } from "vitest";

import {
  listenLive,
  newPhoneBank,
  passMinutes,
  testServer,
} from "../../testing";

async function night() {
  const server = await testServer();
  const evening = new Date();
  evening.setUTCHours(23, 0, 0, 0);
  server.setClock(evening);
  const bank = await newPhoneBank(12);
  const { id, campaign } = bank;
  const { floor } = campaign.admin.trpc;
  const [ana, ben] = [await bank.addCaller("Ana"), await bank.addCaller("Ben")];
  const { calls } = await ana.claim();
  await ben.claim();
  const read = () => floor.get.query({ id });
  const connect = (who, as = "caller") =>
    listenLive(server, who, { assignmentId: id, as });
  const anaOnFloor = async () =>
    (await read()).callers.find(({ displayName }) => displayName === "Ana");
  return {
    ...bank,
    wait: (minutes) => passMinutes(bank, minutes),
    floor,
    ana,
    ben,
    calls,
    read,
    connect,
    anaOnFloor,
  };
}

test("a caller is idle, calling, wrapping up, idle again once the result is in, and offline once gone", async () => {
  const { id, ana, calls, connect, anaOnFloor } = await night();
  const window = await connect(ana);
  expect((await anaOnFloor()).state).toBe("idle");
  for (const activity of ["calling", "wrapping_up"]) {
    await ana.trpc.floor.report.mutate({ id, activity, callId: calls[0].id });
    expect((await anaOnFloor()).state).toBe(activity);
  }
  await ana.log(calls[0].voters[0], "talked");
  expect(await anaOnFloor()).toMatchObject({
    state: "idle",
    dials: 1,
    conversations: 1,
    dialsPerHour: 6,
  });
  window.close();
  await vi.waitFor(
    async () => expect((await anaOnFloor()).state).toBe("offline"),
    10_000,
  );
});

test("silence means offline, except during a call", async () => {
  const { id, wait, ana, calls, read } = await night();
  await ana.trpc.floor.report.mutate({
    id,
    activity: "calling",
    callId: calls[0].id,
  });
  wait(5);
  expect((await read()).states).toEqual({ calling: 1, offline: 1 });
  wait(15);
  expect((await read()).states).toEqual({ offline: 2 });
});

test("the goal and the counts follow an undo, and start afresh the next day", async () => {
  const { id, wait, floor, ana, calls } = await night();
  const goal = { target: 50, measure: "conversations" };
  await floor.setGoal.mutate({ id, goal });
  await ana.log(calls[0].voters[0], "talked", { quality: true });
  const supersedes = await ana.log(calls[1].voters[0], "talked");
  await ana.log(calls[1].voters[0], null, { supersedes });
  wait(7 * 60);
  expect(await floor.progress.query({ id })).toEqual({
    name: "Test calls",
    status: "open",
    goal,
    today: { dials: 1, conversations: 1, qualityConversations: 1 },
  });
  wait(17 * 60);
  expect(await floor.progress.query({ id })).toMatchObject({
    goal: null,
    today: { dials: 0 },
  });
});

test("a message reaches one caller or all, and waits for someone who was away", async () => {
  const { id, campaign, floor, ana, ben, connect } = await night();
  const windows = [await connect(ana), await connect(ben)];
  await floor.sendMessage.mutate({
    id,
    memberId: ana.memberId,
    text: "For Ana",
  });
  await floor.sendMessage.mutate({ id, text: "Pizza" });
  const heard = () =>
    windows.map(({ events }) =>
      events.flatMap(({ message }) => message?.text ?? []).sort(),
    );
  await vi.waitFor(
    () => expect(heard()).toEqual([["For Ana", "Pizza"], ["Pizza"]]),
    10_000,
  );
  expect((await ben.trpc.floor.mine.query({ id })).messages).toMatchObject([
    { text: "Pizza", isForEveryone: true },
  ]);
  const { memberId } = await campaign.addMember("finance");
  await expect(
    floor.sendMessage.mutate({ id, memberId, text: "Hello" }),
  ).rejects.toThrow("caller");
});

test("a raised hand goes to the top until the organizer lowers it", async () => {
  const { id, campaign, floor, ben, read, connect } = await night();
  const organizer = await connect(campaign.admin, "floor");
  await ben.trpc.floor.raiseHand.mutate({ id, isRaised: true });
  await vi.waitFor(() => expect(organizer.topics()).toContain("floor"), 10_000);
  expect((await read()).callers[0]).toMatchObject({
    displayName: "Ben",
    isHandRaised: true,
  });
  await floor.lowerHand.mutate({ id, memberId: ben.memberId });
  expect((await ben.trpc.floor.mine.query({ id })).isHandRaised).toBe(false);
});

test("a captain gets one floor, with no voter in it, and nothing else", async () => {
  const { id, campaign, floor, ana, calls, another, read, connect } =
    await night();
  const captain = await campaign.addMember("volunteer");
  await floor.setCaptain.mutate({ id, memberId: captain.memberId });
  const [voter] = calls[0].voters;
  await ana.log(voter, "talked", { quality: true, notes: "Private words" });
  expect((await read()).qualityConversations).toMatchObject([
    {
      voterName: `${voter.firstName} ${voter.lastName}`,
      notes: "Private words",
    },
  ]);
  const [seen] = (await captain.trpc.floor.get.query({ id }))
    .qualityConversations;
  expect(Object.keys(seen)).toEqual([
    "id",
    "callerName",
    "capturedAt",
    "support",
    "qualityReasons",
  ]);
  expect(await captain.ok("GET", "/assignments")).toMatchObject({
    assignments: [],
    floors: [{ id }],
  });

  const path = `/phone-assignments/${id}`;
  for (const [who, ...request] of [
    [captain, "GET", `/phone-assignments/${(await another()).id}/floor`],
    [captain, "GET", `${path}/standings`],
    [captain, "POST", `${path}/claim`],
    [captain, "POST", `${path}/status`, { status: "paused" }],
    [captain, "PUT", `${path}/floor/captain`, { memberId: null }],
    [ana, "GET", `${path}/floor`],
    [ana, "POST", `${path}/floor/messages`, { text: "Hello" }],
  ])
    expect((await who.request(...request)).status, request[1]).toBe(403);

  const window = await connect(captain, "floor");
  await floor.setCaptain.mutate({ id, memberId: null });
  await window.ended;
  expect((await connect(captain, "floor")).events[0].admitted).toBe(false);
  expect((await captain.request("GET", `${path}/floor`)).status).toBe(403);
});
