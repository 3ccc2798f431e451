import type { Person, Voter } from "../rows/person";
import type { PersonRow } from "../rows/prepare-batch";
import type { PlacingFailure } from "../rows/rejection-reason";
import { isBehindCorrection, mergeLocation } from "./merge-location";

const MAX_SPARE_PHONES = 5;

/** What a row changes about a voter that we have. A blank erases nothing, and an admin's corrections stay. */
export function mergeVoter(
  known: Voter,
  row: PersonRow,
  elections: ReadonlySet<string>,
): Partial<Voter> | PlacingFailure {
  const { person } = row;
  const location = mergeLocation(known, row);
  if (typeof location === "string") return location;

  const stated = {
    ...person.plain,
    matchKey: person.matchKey,
    firstName: person.firstName || null,
    lastName: person.lastName || null,
    active: person.isRegistered || null,
  };
  const changes: Record<string, unknown> = {
    ...Object.fromEntries(
      Object.entries(stated).filter(([, value]) => value !== null),
    ),
    ...location,
    ...mergeBirth(known, person),
    ...mergePhones(known, person),
    ...mergeVotes(known, person, elections),
  };
  for (const field of known.correctedFields) delete changes[field];
  if (isBehindCorrection(known, person))
    for (const area of ["precinct", "district"] as const)
      if (known[area] !== null) delete changes[area];
  if (changes.precinct) changes.isPrecinctFromMap = false;
  return changes;
}

/** A year or an age never replaces a full date that agrees with it. */
function mergeBirth(known: Voter, { birth }: Person): Partial<Voter> {
  if (!birth || known.correctedFields.includes("dob")) return {};
  const addsNothing = birth.fromAge
    ? known.birthYear !== null
    : !birth.dob && birth.birthYear === known.birthYear;
  return addsNothing
    ? {}
    : {
        dob: birth.dob,
        birthYear: birth.birthYear,
        isYearFromAge: birth.fromAge,
      };
}

/** A number that is new to us is dialled first, and the others are kept as spares. */
function mergePhones(known: Voter, { phones }: Person): Partial<Voter> {
  const [first] = phones;
  // A number that an admin removed must not come back as a spare.
  if (!first || known.correctedFields.includes("phone")) return {};
  const had = known.phone
    ? [known.phone, ...known.sparePhones]
    : known.sparePhones;
  const phone = known.phone && had.includes(first) ? known.phone : first;
  const spares = new Set(
    [...had, ...phones].filter((number) => number !== phone),
  );
  return { phone, sparePhones: [...spares].slice(-MAX_SPARE_PHONES) };
}

function mergeVotes(
  known: Voter,
  person: Person,
  elections: ReadonlySet<string>,
): Partial<Voter> {
  if (person.votes) {
    const votedIn = [...new Set([...(known.votedIn ?? []), ...person.votes])];
    return {
      votedIn,
      voteHistoryCount: votedIn.filter((election) => elections.has(election))
        .length,
    };
  }
  const isFirstWord =
    person.hasBlankHistory &&
    known.voteHistoryCount === null &&
    person.plain.voteHistoryCount === null;
  return isFirstWord ? { voteHistoryCount: 0 } : {};
}
