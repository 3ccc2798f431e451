import type { CampaignScope, InsertedVoter, NewVoter } from "@field/db";
import type { SeededRandom } from "@field/rules/platform/seeded-random";
import type { Outcome } from "@field/validators/platform/outcomes";
import { BALLOT_STATUSES } from "@field/validators/voters/ballot-options";
import type { KeptColumn } from "@field/validators/voters/imports";

import { setBallots } from "../voters";
import { addKeptFields } from "../voters/kept/kept-fields";
import { writeKeptRows } from "../voters/kept/kept-rows";
import type { addTestAttempts } from "./map-kit";

export const PARTIES = ["Democratic", "Republican", "Green"];
export const OUTCOMES: Outcome[] = [
  "talked",
  "no_answer",
  "refused",
  "call_back",
];
export const ISSUES = ["Housing", "Schools", "Transit"];
export const LANGUAGES = ["en", "es", "vi"];
export const KEPT_COLUMNS: KeptColumn[] = [
  { column: "ward", kind: "choice" },
  { column: "turnout", kind: "number" },
  { column: "registered", kind: "date" },
  { column: "note", kind: "text" },
];
export const PRECINCTS = Array.from({ length: 300 }, (_, at) => String(at));

/** Voters with every filterable field, each now and then unknown. Birthdays cluster around 15 June. */
export function inventVoters(
  random: SeededRandom,
  count: number,
): Partial<NewVoter>[] {
  const maybe = <Value>(value: Value) => (random.chance(0.85) ? value : null);
  return Array.from({ length: count }, () => {
    const birthYear = maybe(random.between(1950, 2012));
    return {
      lng: -87 + random.next() * 0.4,
      lat: 30.5 + random.next() * 0.2,
      placement: random.chance(0.1) ? "zip" : "file",
      lastName: random.pick(["Alder", "Birch", "Cedar"]),
      firstName: random.pick(["Ana", "Ben", "Cy"]),
      birthYear,
      dob:
        birthYear === null
          ? null
          : maybe(`${birthYear}-06-${random.between(13, 17)}`),
      party: maybe(random.pick(PARTIES)),
      gender: maybe(random.pick(["Female", "Male"])),
      precinct: maybe(random.pick(PRECINCTS)),
      language: maybe(random.pick(LANGUAGES)),
      district: maybe(random.pick(["1", "2"])),
      phone: maybe(`+185055501${random.between(10, 99)}`),
      voteHistoryCount: maybe(random.between(0, 4)),
      supportScore: maybe(random.between(0, 100)),
      alreadyVoted: random.chance(0.2),
    };
  });
}

/** Gives voters new kept values, some blank or unreadable, and new ballots. */
export async function varyRecords(
  scope: CampaignScope,
  random: SeededRandom,
  voters: InsertedVoter[],
  electionIds: string[],
): Promise<void> {
  const ordinals = voters.map(({ ordinal }) => ordinal);
  const maybe = (value: string, otherwise = ["", "n/a"]) =>
    random.chance(0.8) ? value : random.pick(otherwise);
  await addKeptFields(scope, KEPT_COLUMNS);
  await writeKeptRows(
    scope,
    ordinals
      .filter(() => random.chance(0.9))
      .map((ordinal) => [
        ordinal,
        [
          maybe(String(random.between(1, 12)), [""]),
          maybe(String(random.between(-50, 1000) / 10)),
          maybe(`${random.between(1990, 2029)}-03-1${random.between(0, 9)}`),
          maybe(`Note ${random.between(1, 300)}`, [""]),
        ],
      ]),
  );
  scope.touchVoters(ordinals);
  for (const id of electionIds)
    await setBallots(
      scope,
      id,
      ordinals.map((ordinal) => [ordinal, random.pick([...BALLOT_STATUSES])]),
    );
}

/** As many attempts as voters, spread unevenly over them and over early June 2030. */
export function inventAttempts(
  random: SeededRandom,
  voters: InsertedVoter[],
): Parameters<typeof addTestAttempts>[1] {
  return voters.map(() => ({
    voter: random.pick(voters),
    outcome: random.pick(OUTCOMES),
    stands: random.chance(0.85),
    support: random.chance(0.5) ? random.between(1, 5) : null,
    quality: random.chance(0.2),
    answers: Object.fromEntries(
      random.chance(0.5)
        ? [
            [
              "issue",
              random.chance(0.5)
                ? random.pick(ISSUES)
                : ISSUES.slice(random.between(0, 2)),
            ],
          ]
        : [],
    ),
    capturedAt: new Date(
      Date.parse("2030-06-01") + random.between(0, 10 * 864e5),
    ),
  }));
}

/** A ragged closed ring. Those in the east have enough corners to be tested by grid cell. */
export function star(
  random: SeededRandom,
  lng: number,
  lat: number,
  reach: number,
): number[][] {
  const corners = lng < -86.8 ? 12 : 150;
  const ring = Array.from({ length: corners }, (_, at) => {
    const [angle, radius] = [
      (2 * at * Math.PI) / corners,
      reach * (0.5 + random.next() / 2),
    ];
    return [lng + radius * Math.cos(angle), lat + radius * Math.sin(angle)];
  });
  return [...ring, ring[0]!];
}
