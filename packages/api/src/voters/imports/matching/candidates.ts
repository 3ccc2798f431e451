import { compact } from "es-toolkit";

import { ID_SOURCES } from "@field/validators/voters/import-fields";
import type { IdSource } from "@field/validators/voters/import-fields";

import {
  formerIdKeys,
  formerNameKeys,
  sharedIdKey,
  withoutZeros,
} from "../../records/former-voters";
import type { Person } from "../rows/person";
import { LASTING_SOURCES } from "./same-person";
import type { Identity } from "./same-person";
import { readFormerVoters, readHoldings } from "./voter-lookups";
import type { FormerVoter, Holdings, VoterLookups } from "./voter-lookups";

type IdPlace = [source: IdSource, id: string];

const NONE: readonly never[] = [];

function file<Value>(
  map: Map<string, Value[]>,
  key: string | null,
  value: Value,
): void {
  if (key && !map.get(key)?.push(value)) map.set(key, [value]);
}

const nameKeysOf = ({
  matchKey,
  firstName,
  lastName,
  plain,
  birth,
}: Person): string[] =>
  formerNameKeys({
    matchKey,
    firstName,
    lastName,
    suffix: plain.suffix,
    dob: birth?.dob ?? null,
  });

/** The voters that a batch's people may be, filed under everything that finds them. */
export class Candidates<Known extends Identity> {
  readonly byOrdinal = new Map<number, Known>();
  private readonly byId = new Map<string, Known[]>();
  private readonly byMatchKey = new Map<string, Known[]>();
  private readonly byDob = new Map<string, Known[]>();
  private readonly former = new Map<string, FormerVoter[]>();
  private readonly lookups: VoterLookups<Known>;
  private readonly holdings: Holdings;
  /** The sources that any voter has an id of. */
  private readonly held: { source: IdSource; lowest: string }[];

  private constructor(lookups: VoterLookups<Known>, holdings: Holdings) {
    this.lookups = lookups;
    this.holdings = holdings;
    this.held = ID_SOURCES.flatMap((source) =>
      holdings[source] === null ? [] : { source, lowest: holdings[source] },
    );
  }

  static async withIdsOf<Known extends Identity>(
    lookups: VoterLookups<Known>,
    people: Person[],
  ): Promise<Candidates<Known>> {
    const holdings = await readHoldings(lookups.scope);
    const candidates = new Candidates(lookups, holdings);
    const elsewhere: IdPlace[] = [];
    for (const person of people) candidates.otherPlaces(person, elsewhere);
    for (const { source } of candidates.held) {
      const ids = people
        .map(({ ids }) => ids[source])
        .filter((id) => id !== null);
      for (const [other, id] of elsewhere) if (other === source) ids.push(id);
      candidates.addRead(await lookups.by(source, ids));
    }
    return candidates;
  }

  async readNamesakes(people: Person[]): Promise<void> {
    this.addRead(
      await this.lookups.by(
        "matchKey",
        people.flatMap(({ matchKey, formerMatchKey }) =>
          compact([matchKey, formerMatchKey]),
        ),
      ),
    );
  }

  async readByBirth(people: Person[]): Promise<void> {
    this.addRead(
      await this.lookups.byBirth(
        people.flatMap(({ birth, lastName }) =>
          birth?.dob ? { dob: birth.dob, lastName } : [],
        ),
      ),
    );
  }

  async readFormer(people: Person[]): Promise<void> {
    if (!this.holdings.hasFormerVoters || people.length === 0) return;
    const found = await readFormerVoters(
      this.lookups.scope,
      people.flatMap((person) => [
        ...formerIdKeys(person.ids),
        ...nameKeysOf(person),
        sharedIdKey(person),
      ]),
    );
    for (const former of found) file(this.former, former.key, former);
    this.addRead(
      await this.lookups.by(
        "ordinal",
        found.flatMap(({ mergedInto }) => mergedInto ?? []),
      ),
    );
  }

  /** Call it again after changing a voter, so that their new ids and address find them. */
  add(known: Known): void {
    this.byOrdinal.set(known.ordinal, known);
    for (const source of ID_SOURCES) file(this.byId, known[source], known);
    file(this.byMatchKey, known.matchKey, known);
    file(this.byDob, known.dob, known);
  }

  holding(source: IdSource, id: string): readonly Known[] {
    return this.byId.get(id)?.filter((known) => known[source] === id) ?? NONE;
  }

  /** Those who have one of the row's ids with other leading zeros, or with its source unnamed on one side. */
  holdingLoosely(person: Person): Known[] {
    const holders: Known[] = [];
    for (const [source, id] of this.otherPlaces(person))
      for (const holder of this.holding(source, id)) holders.push(holder);
    return holders;
  }

  atAddress({ matchKey, formerMatchKey }: Person): readonly Known[] {
    const under = (key: string | null) =>
      this.byMatchKey.get(key ?? "") ?? NONE;
    return formerMatchKey
      ? [...under(formerMatchKey), ...under(matchKey)]
      : under(matchKey);
  }

  bornAlike({ birth, firstName, lastName }: Person): readonly Known[] {
    return (
      this.byDob
        .get(birth?.dob ?? "")
        ?.filter(
          (known) =>
            known.lastName === lastName &&
            known.firstName.toUpperCase() === firstName.toUpperCase(),
        ) ?? NONE
    );
  }

  /** The deleted or merged voter who had one of the row's ids. */
  formerById({ ids }: Person): FormerVoter | undefined {
    return this.formerUnder(() => formerIdKeys(ids))[0];
  }

  formerByName(person: Person): FormerVoter | undefined {
    const year = person.birth?.birthYear;
    return this.formerUnder(() => nameKeysOf(person)).find(
      ({ birthYear, idSources }) =>
        !(year && birthYear && Math.abs(year - birthYear) > 1) &&
        !LASTING_SOURCES.some(
          (source) => person.ids[source] && idSources.includes(source),
        ),
    );
  }

  /** The voter that an admin made of this row, when its id proved to be another's. */
  settledAs(person: Person): FormerVoter | undefined {
    return this.formerUnder(() => [sharedIdKey(person)]).find(
      ({ mergedInto }) => mergedInto === null || this.byOrdinal.has(mergedInto),
    );
  }

  private formerUnder(keys: () => string[]): readonly FormerVoter[] {
    return this.former.size > 0
      ? keys().flatMap((key) => this.former.get(key) ?? [])
      : NONE;
  }

  private addRead(voters: Known[]): void {
    for (const known of voters) {
      // Rows carry their key as a bare hash, without a uuid's hyphens.
      known.matchKey &&= known.matchKey.replaceAll("-", "");
      if (!this.byOrdinal.has(known.ordinal)) this.add(known);
    }
  }

  private otherPlaces(
    { ids, lastName }: Person,
    places: IdPlace[] = [],
  ): IdPlace[] {
    for (const source of ID_SOURCES) {
      const id = ids[source];
      if (!id) continue;
      const bare = withoutZeros(id);
      for (const { source: other, lowest } of this.held) {
        // An unnamed id is most often the state's. Only a name can show that it is another source's.
        const mayBe =
          other === source ||
          source === "otherId" ||
          (other === "otherId" && (source === "stateId" || !!lastName));
        if (!mayBe) continue;
        const padded = lowest.startsWith("0")
          ? bare.padStart(lowest.length, "0")
          : bare;
        if (other !== source) places.push([other, id]);
        if (bare !== id) places.push([other, bare]);
        if (padded !== id && padded !== bare) places.push([other, padded]);
      }
    }
    return places;
  }
}
