import type { NewVoter } from "@field/db";
import { buildingKey } from "@field/geo/address/parse-address";
import { TOWN } from "@field/geo/sample-town/town-grid";
import { townLots } from "@field/geo/sample-town/town-streets";
import type { TownLot } from "@field/geo/sample-town/town-streets";
import { seededRandom } from "@field/rules/platform/seeded-random";
import type { SeededRandom } from "@field/rules/platform/seeded-random";

import {
  fictionalPhones,
  inventFirstName,
  inventLastName,
} from "./invented-people";

const SEED = 1776;
const NEWEST_BIRTH_YEAR = 2007;

const clamp = (value: number, min: number, max: number): number =>
  Math.round(Math.min(max, Math.max(min, value)));

/** The sample town's voters, about 10,000 and the same each time. */
export function townVoters(): NewVoter[] {
  const random = seededRandom(SEED);
  const phones = fictionalPhones(random);
  return townLots()
    .flatMap((lot) =>
      unitsOn(lot, random).flatMap((unit) =>
        household(lot, unit, random, phones),
      ),
    )
    .map((voter, at) => ({
      ...voter,
      idKind: "van" as const,
      externalId: `SAMPLE-${String(at + 1).padStart(5, "0")}`,
    }));
}

/** Apartment buildings gather near the square. Null is a house. */
function unitsOn(
  { outOfTown }: TownLot,
  random: SeededRandom,
): (string | null)[] {
  const numbered = (count: number): string[] =>
    Array.from({ length: count }, (_, at) => `Apt ${at + 1}`);
  if (outOfTown < 0.4 && random.chance(0.07))
    return numbered(random.between(4, 18));
  if (random.chance(0.02)) return numbered(2);
  return random.chance(0.04 + 0.17 * outOfTown) ? [] : [null];
}

function household(
  lot: TownLot,
  unit: string | null,
  random: SeededRandom,
  phones: Iterator<string>,
): NewVoter[] {
  const nextPhone = (): string | null =>
    (phones.next().value as string | undefined) ?? null;
  const family = inventLastName(random);
  const landline = random.chance(0.18) ? nextPhone() : null;
  // Support and age vary across town, so that the shaded map has something to show.
  const leaning =
    68 - 28 * lot.outOfTown + 16 * lot.eastward + random.between(-22, 22);
  const eldest = clamp(
    (unit ? 20 : 30) + 18 * lot.outOfTown + random.between(0, 42),
    19,
    94,
  );
  const size = random.pick(unit ? [1, 1, 2] : [1, 2, 2, 2, 2, 3, 3, 4, 4]);
  const speaksSpanish = lot.eastward < 0 && eldest % 6 === 0;
  return Array.from({ length: size }, (_, at): NewVoter => {
    const gender = random.chance(0.01)
      ? "Nonbinary"
      : random.pick(["Female", "Male"] as const);
    const age = Math.max(
      19,
      eldest - (at < 2 ? random.between(0, 5) : random.between(22, 32)),
    );
    const birthYear = NEWEST_BIRTH_YEAR + 19 - age;
    const supportScore = clamp(leaning + random.between(-14, 14), 1, 99);
    return {
      firstName: inventFirstName(random, gender),
      lastName: at && random.chance(0.2) ? inventLastName(random) : family,
      dob: new Date(Date.UTC(birthYear, 0, random.between(1, 365)))
        .toISOString()
        .slice(0, 10),
      birthYear,
      gender,
      party: random.chance(0.04)
        ? random.pick(["Libertarian", "Green"])
        : random.pick(["Democratic", "Republican", "Unaffiliated"]),
      address: lot.address,
      unit,
      city: TOWN.name,
      state: TOWN.state,
      zip: TOWN.zip,
      buildingKey: buildingKey(lot.address, TOWN.zip),
      lat: lot.lat,
      lng: lot.lng,
      placement: "file",
      timeZone: TOWN.timeZone,
      language: speaksSpanish ? "es" : null,
      precinct: lot.precinct,
      district: lot.district,
      phone: landline ?? (random.chance(0.7) ? nextPhone() : null),
      voteHistoryCount: clamp((age - 18) / 14 + random.between(-1, 2), 0, 4),
      supportScore: random.chance(0.04) ? null : supportScore,
    };
  });
}
