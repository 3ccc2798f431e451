/** A date that starts YYYY-MM-DD, as the number YYYYMMDD. */
export function dateDigits(date: string): number {
  return Number(date.slice(0, 10).replaceAll("-", ""));
}

/** A birth year alone is YYYY0000, which makes the age this year minus it. */
export function ageFromDigits(birth: number, today: number): number {
  return Math.floor((today - birth) / 10_000);
}

export function ageOf(
  { dob, birthYear }: { dob: string | null; birthYear: number | null },
  now: Date,
): number | null {
  const birth = dob ? dateDigits(dob) : birthYear && birthYear * 10_000;
  return birth ? ageFromDigits(birth, dateDigits(now.toISOString())) : null;
}
