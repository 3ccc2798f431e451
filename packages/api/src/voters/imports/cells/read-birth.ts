import type { DateOrder } from "@field/validators/voters/import-fields";

import { readDate } from "./read-date";

export interface Birth {
  dob: string | null;
  birthYear: number;
  /** The year was worked out from an age, so it may be one off. */
  fromAge: boolean;
}

/** Some states pre-register sixteen-year-olds. */
const AGES = { youngest: 15, oldest: 125 };

const isPossible = (year: number, thisYear: number): boolean =>
  year <= thisYear - AGES.youngest && year >= thisYear - AGES.oldest;

/** From a date, or a year alone. */
export function readBirth(
  cell: string,
  order: DateOrder,
  thisYear: number,
): Birth | null {
  const year = /^(19|20)\d\d(?=(\.0+|0000)?$)/.exec(cell)?.[0];
  const dob = year ? null : readDate(cell, order, thisYear - AGES.youngest);
  const birthYear = Number(year ?? dob?.slice(0, 4));
  return isPossible(birthYear, thisYear)
    ? { dob, birthYear, fromAge: false }
    : null;
}

export function birthFromAge(cell: string, thisYear: number): Birth | null {
  const birthYear = thisYear - Math.floor(Number(cell));
  return isPossible(birthYear, thisYear)
    ? { dob: null, birthYear, fromAge: true }
    : null;
}
