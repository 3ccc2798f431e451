import type { Caller } from "@field/api/testing";

/** What a campaign stored, as the fixed routes show it. Nothing here changes with the date. */
export async function storedFacts(
  admin: Caller,
): Promise<Record<string, unknown>> {
  const get = (path: string): Promise<unknown> => admin.ok("GET", path);
  const { assignments } = await admin.trpc.assignments.open.query();
  const phoneBank = assignments.find(({ kind }) => kind === "phone");
  const { voters } = await admin.trpc.voters.search.query({
    filters: {},
    limit: 3,
  });
  return {
    voterCount: await admin.ok("POST", "/voters/count", { filters: {} }),
    voters: voters.map(({ id, firstName, lastName, dob, address, phone }) => ({
      id,
      firstName,
      lastName,
      dob,
      address,
      phone,
    })),
    lists: (await admin.trpc.lists.list.query()).lists.map(
      ({ id, name, count }) => ({ id, name, count }),
    ),
    assignments: await wholeAssignments(admin),
    report: await get(`/phone-assignments/${phoneBank?.id}/report`),
    donors: (
      await admin.ok<{ donors: { name: string; totalGiven: string }[] }>(
        "GET",
        "/donors",
      )
    ).donors
      .slice(0, 3)
      .map(({ name, totalGiven }) => ({ name, totalGiven })),
  };
}

/** A phone bank's own total leaves out voters with no phone, but none of them may be lost either. */
async function wholeAssignments(admin: Caller): Promise<unknown> {
  const { assignments } = await admin.ok<{
    assignments: { id: string; kind: string; total: number }[];
  }>("GET", "/assignments");
  for (const one of assignments.filter(({ kind }) => kind === "phone"))
    one.total = (await admin.trpc.phone.standings.query({ id: one.id })).voters;
  return { assignments };
}

/** How many voters the saved filters of each list match now, by the list's name. */
export async function savedListCounts(
  admin: Caller,
): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const { id, name } of (await admin.trpc.lists.list.query()).lists) {
    const { filters } = await admin.ok<{ filters: unknown }>(
      "GET",
      `/lists/${id}`,
    );
    if (filters)
      counts[name] = (
        await admin.ok<{ count: number }>("POST", "/voters/count", { filters })
      ).count;
  }
  return counts;
}
