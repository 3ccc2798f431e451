import type { Donor, DonorFilters } from "@field/validators/fundraising/donors";

import type { Chore } from "../../../platform/jobs/job";
import { inMemory } from "../../../platform/memory/in-memory";
import { keepWarm } from "../../../platform/memory/keep-warm";
import type { Services } from "../../../platform/services";
import { DonorIndex } from "./donor-index";

const donorIndexes = inMemory(
  "donors",
  (services, campaignId) => new DonorIndex(services, campaignId),
);

/** Every donor that fits, as of this call, whichever process changed them. Never call it inside a transaction. */
export async function findDonors(
  services: Services,
  campaignId: string,
  filters: DonorFilters,
): Promise<Donor[]> {
  return (await donorIndexes.open(services, campaignId)).search(filters);
}

export const warmDonorsChore: Chore = keepWarm(
  "donor indexes",
  donorIndexes,
  ["admin", "finance"],
  { prepare: (index) => index.largestFirst() },
);
