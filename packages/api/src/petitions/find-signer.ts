import type { CampaignScope } from "@field/db";
import { parseAddress } from "@field/geo/address/parse-address";
import { nameLooseness, splitStreetName } from "@field/geo/streets/street-name";
import { isDoubtful, matchSigner } from "@field/rules/petitions/match-signer";
import type { Candidate, Signer } from "@field/rules/petitions/match-signer";

export interface FoundSigner {
  id: string;
  ordinal: number;
  isDoubtful: boolean;
}

interface Neighbour extends Omit<Candidate, "isOnSameStreet"> {
  id: string;
  ordinal: number;
  street: string;
}

// A building key opens with its street number and a bar, and "}" is the character after the bar.
const AT_NUMBER = `
  select id, ordinal, first_name as "firstName", last_name as "lastName", dob, birth_year as "birthYear",
    is_year_from_age as "isYearFromAge", split_part(building_key, '|', 2) as street
  from voter where campaign_id = $1 and active and building_key ~>=~ ($2::text || '|') and building_key ~<~ ($2::text || '}')`;

// A file with no birth years has thousands of voters at one number, so those are narrowed by street here.
const NEIGHBOURS = `
  ${AT_NUMBER} and birth_year = $3::int
  union all
  ${AT_NUMBER} and birth_year = $3 + 1 and is_year_from_age
  union all
  ${AT_NUMBER} and birth_year is null and strpos(replace(building_key, ' ', ''), $4) > 0`;

/** The active voter who signed, if the file has them. */
export async function findSigner(
  scope: CampaignScope,
  signer: Signer & { address: string },
): Promise<FoundSigner | null> {
  const { number, street } = parseAddress(signer.address);
  if (!number) return null;
  const written = splitStreetName(street);
  const neighbours = await scope.prepared<Neighbour>(NEIGHBOURS, [
    scope.campaignId,
    number,
    Number(signer.dob.slice(0, 4)),
    written.root,
  ]);
  const candidates = neighbours
    .sort((a, b) => a.ordinal - b.ordinal)
    .map((voter) => {
      const known = splitStreetName(voter.street);
      return {
        ...voter,
        isOnSameStreet:
          known.root === written.root && nameLooseness(written, known) !== null,
      };
    });
  const voter = matchSigner(signer, candidates);
  return voter && { ...voter, isDoubtful: isDoubtful(signer, voter) };
}
