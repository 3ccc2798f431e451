const PART_LENGTHS = [2, 2, 4];

/** Puts the slashes into MM/DD/YYYY as it is typed, because a number pad has none. */
export function withDateSlashes(typed: string): string {
  // One part is being edited, and its digits must not run into the next.
  if (/^\d{0,3}\/\d{0,3}\/\d{0,4}$/.test(typed)) return typed;
  const parts = [""];
  for (const character of typed.replace(
    /^(\d{4})-(\d\d)-(\d\d)$/,
    "$2/$3/$1",
  )) {
    const isDigit = /\d/.test(character);
    const length = parts.at(-1)!.length;
    const endsPart = isDigit
      ? length === PART_LENGTHS[parts.length - 1]
      : length > 0 || character === "/";
    if (endsPart && parts.length === PART_LENGTHS.length) break;
    if (endsPart) parts.push("");
    if (isDigit) parts[parts.length - 1] += character;
  }
  return parts.join("/");
}

/** "3/4/1980" as 1980-03-04, or null where there is no such day. */
export function readTypedDate(typed: string): string | null {
  const [, month, day, year] = /^(\d\d?)\/(\d\d?)\/(\d{4})$/.exec(typed) ?? [];
  if (!month || !day) return null;
  const date = `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  const time = Date.parse(date);
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(date)
    ? date
    : null;
}
