import type { DateOrder } from "@field/validators/import-fields";

import { readDate } from "./read-date";

export interface Birth {
  dob: string | null;
  birthYear: number;
  /** The year was worked out from an age, so it may be one off. */
  fromAge: boolean;
}

/** Some states pre-register sixteen-year-olds. */
const AGES = { youngest: 15, oldest: 125 };

/** What is known of a birth from a date or year, or failing that an age. */
export function readBirth(
  born: string,
  age: string,
  order: DateOrder,
  thisYear: number,
): Birth | null {
  const isPossible = (year: number) =>
    year <= thisYear - AGES.youngest && year >= thisYear - AGES.oldest;
  const year = /^(19|20)\d\d(?=(\.0+|0000)?$)/.exec(born)?.[0];
  const dob =
    born && !year ? readDate(born, order, thisYear - AGES.youngest) : null;
  const birthYear = Number(year ?? dob?.slice(0, 4));
  if (isPossible(birthYear)) return { dob, birthYear, fromAge: false };
  const yearFromAge = thisYear - Math.floor(Number(age));
  return isPossible(yearFromAge)
    ? { dob: null, birthYear: yearFromAge, fromAge: true }
    : null;
}
