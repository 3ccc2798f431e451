import { subDays } from "date-fns/subDays";

import { CONTACT_PREFERENCES } from "@field/validators/fundraising/donor-options";

import type { IncomingGift } from "../../fundraising";
import { recordInSlices } from "../../fundraising";
import {
  fictionalPhones,
  inventFirstName,
  inventLastName,
} from "../invented-people";
import type { SampleStep } from "../sample-step";

const DONORS = 180;
const USUAL_DOLLARS = [
  10, 10, 25, 25, 25, 27, 50, 50, 100, 100, 150, 250, 500, 1_500,
];

/** Mostly small gifts online and a few large checks, over the past ten months. */
export const sampleDonors: SampleStep = async ({
  services,
  transact,
  random,
}) => {
  const phones = fictionalPhones(random);
  const gifts: IncomingGift[] = [];
  for (let number = 1; number <= DONORS; number++) {
    const [first, last] = [inventFirstName(random), inventLastName(random)];
    const person = {
      name: `${first} ${last}`,
      email: `${first}.${last}${number}@example.org`.toLowerCase(),
      phone: phones.next().value as string,
      contactPreference: random.chance(0.6)
        ? "phone"
        : random.pick(CONTACT_PREFERENCES),
    } as const;
    const usual = random.pick(USUAL_DOLLARS);
    for (let left = random.between(1, 4); left > 0; left--)
      gifts.push({
        person,
        cents: usual * random.pick([100, 100, 200]),
        date: subDays(services.now(), random.between(1, 300))
          .toISOString()
          .slice(0, 10),
        source: usual < 500 ? "actblue" : "manual",
        sourceRef: `sample:${gifts.length}`,
        refunded: random.chance(0.02),
      });
  }
  await recordInSlices(transact, gifts);
};
