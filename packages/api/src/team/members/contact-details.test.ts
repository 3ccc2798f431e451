import { expect, test } from "vitest";

import { weeklyShift } from "../../testing";

test("contact details are checked, exported as text, and erased with the membership", async () => {
  const { id, admin, bank, join } = await weeklyShift();
  const ana = await join("=Ana");
  const save = async (details) =>
    (await ana.request("PATCH", "/me/contact", details)).body?.message;
  expect(await save({ mobile: "555" })).toMatch(/^mobile: /);
  expect(await save({ email: "ana" })).toMatch(/^email: /);
  expect((await ana.ok("GET", "/me/contact")).asked).toBe(false);
  await save({ mobile: "850.555.0142", email: " Ana@Example.test" });
  await save({});
  await ana.ok("PATCH", "/me", { languages: ["es"] });
  expect(await admin.ok("GET", "/members/export")).toContain(
    "'=Ana,Volunteer,(850) 555-0142,ana@example.test,Spanish",
  );
  expect(
    await admin.ok("GET", "/members/export?group=unscheduled"),
  ).not.toContain("Ana");
  await save({ email: "" });
  expect(await ana.ok("GET", "/me/contact")).toEqual({
    mobile: "+18505550142",
    email: null,
    asked: true,
  });

  await ana.ok("DELETE", "/me");
  expect(
    await bank.campaign.transact(({ sql }) =>
      sql("select id from member where mobile is not null"),
    ),
  ).toEqual([]);
  expect((await admin.ok("GET", `/shifts/${id}`)).people).toEqual([]);
});
