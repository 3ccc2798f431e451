import { expect, test } from "vitest";

import { donorTotals, newCampaign } from "../../../testing";

const ADA = "Ada Fable,ada@example.org,,100,2026-03-14";
const BEN = "Ben Mock,,,50,2026-03-14";

async function finance() {
  const { admin } = await newCampaign();
  const { donors } = admin.trpc;
  return {
    donors,
    totals: () => donorTotals(admin),
    upload: async (name, ...rows) => {
      const content = ["Name,Email,Phone,Amount,Date", ...rows].join("\n");
      return (await admin.upload("/donors/import", { name, content })).body;
    },
    undo: async (place = 0) =>
      donors.undoImport.mutate((await donors.imports.query()).imports[place]),
    answer: async (answer) => {
      const { questions } = await donors.giftQuestions.query();
      const ids = questions.map(({ id }) => id);
      for (let sent = 0; sent < 2; sent++)
        await donors.answerGifts.mutate({ ids, answer });
    },
    named: async (name) =>
      donors.get.query((await donors.search.query({ name })).donors[0]),
  };
}

test("a corrected amount and name replace the old ones, and each import can be undone", async () => {
  const { upload, totals, undo } = await finance();
  await upload("gala.csv", ADA, BEN);
  const corrected = [ADA.replace("100", "110"), BEN.replace("Ben", "Benjamin")];
  expect(await upload("Gala (1).csv", ...corrected)).toMatchObject({
    donorsAdded: 0,
    giftsAdded: 0,
    giftsCorrected: 2,
  });
  await upload("gala.csv", ...corrected);
  await upload("gala.csv", ADA, BEN);
  expect(await totals()).toEqual(["Ada Fable 110.00", "Benjamin Mock 50.00"]);

  await expect(undo(1)).rejects.toThrow("Undo that first");
  await undo();
  expect(await totals()).toEqual(["Ada Fable 100.00", "Ben Mock 50.00"]);
  await undo();
  expect(await totals()).toEqual([]);
  expect(await upload("gala.csv", ADA, BEN)).toMatchObject({ giftsAdded: 2 });
});

test.each([
  ["another", "200.00"],
  ["same", "100.00"],
])(
  "an equal gift in a second file waits, and is asked about once: %s",
  async (reply, total) => {
    const { upload, totals, answer } = await finance();
    await upload("gala.csv", ADA, BEN);
    const picnic = () => upload("picnic.csv", ADA, "Cy Mock,,,5,2026-03-14");
    expect(await picnic()).toMatchObject({ giftsAdded: 1, giftsToCheck: 1 });
    expect(await totals()).toContain("Ada Fable 100.00");
    await answer(reply);
    expect(await picnic()).toMatchObject({ giftsAdded: 0, giftsToCheck: 0 });
    expect(await totals()).toContain(`Ada Fable ${total}`);
  },
);

test("a changed date is asked about, and next month's file is not", async () => {
  const { upload, totals, answer, named } = await finance();
  const rows = [ADA, BEN, "Cy Riddle,,,5,2026-03-14"];
  await upload("gifts.csv", ...rows);
  expect(
    await upload("gifts.csv", ADA.replace("03-14", "03-15"), ...rows.slice(1)),
  ).toMatchObject({ giftsAdded: 0, giftsToCheck: 1 });
  await answer("same");
  expect((await named("Ada")).gifts).toMatchObject([{ date: "2026-03-15" }]);
  await upload("gifts.csv", ...rows.map((row) => row.replace("-03-", "-04-")));
  expect(await totals()).toContain("Ada Fable 200.00");
});

test("what was removed by hand stays out, and undo keeps later work", async () => {
  const { donors, upload, totals, undo, named } = await finance();
  await upload("gala.csv", ADA, BEN);
  const ada = await named("Ada");
  await donors.removeGift.mutate(ada.gifts[0]);
  await donors.addGift.mutate({
    donorId: ada.id,
    amount: "110",
    date: "2026-03-14",
  });
  await donors.remove.mutate(await named("Ben"));
  await upload("gala.csv", ADA, BEN);
  expect(await totals()).toEqual(["Ada Fable 110.00"]);

  await upload("phones.csv", "Ada Fable,ada@example.org,8505550100,,");
  await undo();
  await undo();
  expect(await named("Ada")).toMatchObject({
    phone: null,
    totalGiven: "110.00",
  });
});

test("two people with one email both show, can be split, and then each keep their own gifts", async () => {
  const { donors, upload, totals, named } = await finance();
  const zed = "Zed Riddle,ada@example.org,8505550101,20,2026-03-02";
  await upload("gala.csv", ADA, zed);
  const both = await named("Riddle");
  expect(both).toMatchObject({
    name: "Ada Fable",
    otherNames: ["Zed Riddle"],
    gifts: [{ givenAs: null }, { givenAs: "Zed Riddle" }],
  });

  await donors.split.mutate({ id: both.id, otherId: both.aliases[0].id });
  await upload(
    "may.csv",
    ...[zed, ADA].map((row) => row.replace("-03-", "-05-")),
  );
  expect(await totals()).toEqual(["Ada Fable 200.00", "Zed Riddle 40.00"]);
  expect([await named("Ada"), await named("Zed")]).toMatchObject([
    { phone: null, otherNames: [] },
    { phone: "+18505550101", email: "ada@example.org" },
  ]);
});

test("merged donors keep both histories, a wish for no contact, and later gifts to either", async () => {
  const { donors, upload, totals, named } = await finance();
  const twin = "A Fable,work@example.org,8505550101,20,2026-03-02";
  await upload("gala.csv", ADA, twin);
  const [kept, gone] = (await donors.search.query({})).donors;
  await donors.update.mutate({ ...gone, contactPreference: "none" });
  await donors.merge.mutate({ id: kept.id, otherId: gone.id });
  await upload("may.csv", twin.replace("-03-", "-05-"));
  expect(await totals()).toEqual(["Ada Fable 140.00"]);
  expect(await named("Ada")).toMatchObject({
    phone: "+18505550101",
    contactPreference: "none",
  });
});

test("a gift that was added as another is not added again by a file that has both", async () => {
  const { upload, totals, answer } = await finance();
  const others = [BEN, "Cy Riddle,,,5,2026-03-14", "Di Sample,,,7,2026-03-14"];
  const inApril = BEN.replace("-03-", "-04-");
  await upload("gala.csv", ADA, ...others);
  await upload("picnic.csv", ADA);
  await upload("gala.csv", ADA, inApril, ...others.slice(1));
  await answer("another");
  const given = await totals();
  expect(given.slice(0, 2)).toEqual(["Ada Fable 200.00", "Ben Mock 100.00"]);
  expect(await upload("year.csv", ADA, ADA, inApril, ...others)).toMatchObject({
    giftsAdded: 0,
    giftsToCheck: 0,
  });
  expect(await totals()).toEqual(given);
});

test("undoing a corrected name keeps the gift, though its misspelled donor was merged away", async () => {
  const { donors, upload, totals, undo, named } = await finance();
  const inMay = "Ben Mock,,,20,2026-05-01";
  await upload("gala.csv", ADA, BEN, inMay.replace("Ben", "Bne"));
  await upload("gala.csv", ADA, BEN, inMay);
  await donors.merge.mutate({
    id: (await named("Ben")).id,
    otherId: (await named("Bne")).id,
  });
  await undo();
  expect(await totals()).toEqual(["Ada Fable 100.00", "Ben Mock 70.00"]);
});
