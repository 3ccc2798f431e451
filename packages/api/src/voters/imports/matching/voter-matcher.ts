import { uniq } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import { countyOfZip } from "@field/geo/counties";
import { ID_SOURCES } from "@field/validators/voters/import-fields";
import type { IdSource } from "@field/validators/voters/import-fields";

import type { Person } from "../rows/person";
import { Candidates } from "./candidates";
import {
  couldBe,
  idsDiffer,
  isInSameZip,
  isPlainlyAnother,
} from "./same-person";
import type { Identity } from "./same-person";
import { identityLookups } from "./voter-lookups";
import type { FormerVoter, VoterLookups } from "./voter-lookups";

export type Match<Known> =
  | { is: "known"; voter: Known }
  /** The row's id of this source belongs to a plainly different voter. */
  | { is: "conflict"; voter: Known; source: IdSource }
  | { is: "deleted" | "new" };

export interface VoterMatcher<Known extends Identity> {
  candidates: Candidates<Known>;
  find: (person: Person) => Match<Known>;
}

interface MatchOptions {
  /** For a file with one row to a person: whether an earlier row found or added the voter. */
  isListed?: (ordinal: number) => boolean;
  /** A source in which every voter has an id, so that a row with another id of it is nobody that we have. */
  everyoneHas?: IdSource;
}

/** Reads the voters that a batch's people may be. Any id finds one; failing that, name, birth and address do. */
export async function matchVoters<Known extends Identity>(
  lookups: VoterLookups<Known>,
  people: Person[],
  { isListed, everyoneHas }: MatchOptions = {},
): Promise<VoterMatcher<Known>> {
  const candidates = await Candidates.withIdsOf(lookups, people);
  /** Voters whom some row of the batch names exactly, and whom a looser likeness must therefore not take. */
  const claimed = new Map<Known, Person>();
  const unclaimed = (
    some: Person[],
    find: (person: Person) => Match<Known> | undefined,
  ): Person[] =>
    some.filter((person) => {
      const match = find(person);
      const isExact =
        match?.is === "known" &&
        (!person.firstName || match.voter.firstName === person.firstName);
      if (isExact) claimed.set(match.voter, person);
      return !isExact;
    });

  const asKnown = (voter: Known | undefined): Match<Known> | undefined =>
    voter && { is: "known", voter };
  const asFormer = (
    former: FormerVoter | undefined,
  ): Match<Known> | undefined =>
    former &&
    (former.mergedInto === null
      ? { is: "deleted" }
      : asKnown(candidates.byOrdinal.get(former.mergedInto)));
  const isTaken = (voter: Known, person: Person): boolean =>
    !!isListed &&
    (isListed(voter.ordinal) || (claimed.get(voter) ?? person) !== person);
  const isAnother = (voter: Known, person: Person): boolean =>
    isPlainlyAnother(voter, person, isTaken(voter, person));

  function byId(person: Person): Match<Known> | undefined {
    let found: Known | undefined;
    for (const source of ID_SOURCES) {
      const id = person.ids[source];
      if (!id) continue;
      const holders = candidates
        .holding(source, id)
        .filter(
          (voter) => source !== "countyId" || isInSameCounty(voter, person),
        );
      if (!holders[0]) continue;
      const same = theOnly(
        holders.filter((voter) => !isAnother(voter, person)),
      );
      if (!same && !(found && holders.includes(found)))
        return {
          is: "conflict",
          voter: holders[0],
          source,
        };
      found ??= same;
    }
    return asKnown(
      found ??
        theOnly(
          candidates
            .holdingLoosely(person)
            .filter(
              (voter) =>
                !isAnother(voter, person) &&
                !idsDiffer(voter, person, "stateId"),
            ),
        ),
    );
  }

  const atHome = (person: Person): Known[] =>
    candidates
      .atAddress(person)
      .filter((voter) => couldBe(voter, person) && isInSameZip(voter, person));
  const exactly = (person: Person): Match<Known> | undefined =>
    asKnown(
      atHome(person).find(({ suffix }) => suffix === person.plain.suffix),
    );
  /** With a suffix on one side only, or at another address. */
  const loosely = (person: Person): Match<Known> | undefined =>
    asKnown(
      atHome(person).find((voter) => !isTaken(voter, person)) ??
        theOnly(
          candidates
            .bornAlike(person)
            .filter(
              (voter) => !isTaken(voter, person) && couldBe(voter, person),
            ),
        ),
    );

  const withoutId = unclaimed(people, byId);
  const byName = everyoneHas
    ? withoutId.filter(({ ids }) => !ids[everyoneHas])
    : withoutId;
  await candidates.readNamesakes(byName);
  await candidates.readByBirth(unclaimed(byName, exactly));
  await candidates.readFormer(withoutId);

  return {
    candidates,
    find: (person) =>
      asFormer(candidates.settledAs(person)) ??
      byId(person) ??
      asFormer(candidates.formerById(person)) ??
      exactly(person) ??
      asFormer(candidates.formerByName(person)) ??
      loosely(person) ?? { is: "new" },
  };
}

/** Whom each row names, for a file that changes no voter's own record. */
export async function findOrdinals(
  scope: CampaignScope,
  people: Person[],
): Promise<(number | "conflict" | undefined)[]> {
  const { find } = await matchVoters(identityLookups(scope), people);
  return people.map(find).map((match) => {
    if (match.is === "known") return match.voter.ordinal;
    return match.is === "conflict" ? match.is : undefined;
  });
}

const theOnly = <Known>(voters: Known[]): Known | undefined =>
  voters.length > 1 && uniq(voters).length > 1 ? undefined : voters[0];

/** Counties repeat each other's numbers. */
function isInSameCounty(voter: Identity, person: Person): boolean {
  if (idsDiffer(voter, person, "stateId")) return false;
  const [ours, theirs] = [voter.zip, person.home.zip].map(
    (zip) => zip && countyOfZip(zip)?.fips,
  );
  return !ours || !theirs || ours === theirs;
}
