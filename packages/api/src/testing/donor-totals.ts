import type { DonorPage } from "@field/validators/fundraising/donors";

import type { Caller } from "./caller";

/** Every donor as "NAME TOTAL", largest total first. */
export async function donorTotals(member: Caller): Promise<string[]> {
  const { donors } = await member.ok<DonorPage>("GET", "/donors?limit=1000");
  return donors.map(({ name, totalGiven }) => `${name} ${totalGiven}`);
}
