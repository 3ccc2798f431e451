import { firstNameFit, givenNames, readSignedName } from "./signed-name";

export interface Signer {
  name: string;
  /** YYYY-MM-DD. */
  dob: string;
}

/** A voter who has the signer's street number. */
export interface Candidate {
  firstName: string;
  lastName: string;
  dob: string | null;
  birthYear: number | null;
  /** Worked out from an age, so the true year may be the one before. */
  isYearFromAge: boolean;
  isOnSameStreet: boolean;
}

interface Match<Voter> {
  voter: Voter;
  firstName: number;
}

/**
 * The voter who signed, or null. Last name and date of birth decide; where the file has no full date,
 * the year (if it has that), first name and street must agree. Several matches are settled by first name.
 * Of records that nothing tells apart the first is taken, so give candidates in a lasting order:
 * someone who is registered twice then counts once.
 */
export function matchSigner<Voter extends Candidate>(
  signer: Signer,
  candidates: Voter[],
): Voter | null {
  const signed = readSignedName(signer.name);
  const matches = candidates.flatMap((voter): Match<Voter>[] => {
    const given =
      birthAgrees(signer, voter) && givenNames(signed, voter.lastName);
    if (!given) return [];
    const firstName = firstNameFit(given, voter.firstName);
    const isEnough =
      voter.dob !== null || (firstName > 0 && voter.isOnSameStreet);
    return isEnough ? [{ voter, firstName }] : [];
  });
  const [best, next] = matches.sort(closestFirst);
  return best && (!next || best.firstName > 0) ? best.voter : null;
}

/** A match that an admin should look at, since the first name or the street is another. */
export function isDoubtful(signer: Signer, voter: Candidate): boolean {
  const given = givenNames(readSignedName(signer.name), voter.lastName) ?? [];
  return !voter.isOnSameStreet || firstNameFit(given, voter.firstName) === 0;
}

function birthAgrees(
  signer: Signer,
  { dob, birthYear, isYearFromAge }: Candidate,
): boolean {
  if (dob !== null) return dob === signer.dob;
  const year = Number(signer.dob.slice(0, 4));
  return (
    birthYear === null ||
    birthYear === year ||
    (isYearFromAge && birthYear === year + 1)
  );
}

function closestFirst(a: Match<Candidate>, b: Match<Candidate>): number {
  const evidence = ({ dob, birthYear, isOnSameStreet }: Candidate) =>
    [dob !== null, birthYear !== null, isOnSameStreet].filter(Boolean).length;
  return b.firstName - a.firstName || evidence(b.voter) - evidence(a.voter);
}
