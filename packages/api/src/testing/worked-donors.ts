import type { Caller } from "./caller";

/** A file with a shared email, its correction, a second file with a row to check, and a deleted donor. */
export async function workTheDonors(admin: Caller): Promise<void> {
  const [ada, ben] = ["Ada Fable", "Ben Fable"].map(
    (name) => `${name},home@example.org,2026-03-14`,
  );
  for (const [name, ...rows] of [
    ["gala.csv", `${ada},100`, `${ben},50`],
    ["gala.csv", `${ada},110`, `${ben},50`],
    ["picnic.csv", `${ben},50`],
  ])
    await admin.upload("/donors/import", {
      name: name!,
      content: ["Name,Email,Date,Amount", ...rows].join("\n"),
    });
  const { donors } = admin.trpc;
  await donors.remove.mutate(await donors.create.mutate({ name: "Cy Mock" }));
}
