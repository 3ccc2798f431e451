import { hash } from "node:crypto";

import { ID_SOURCES } from "@field/validators/voters/import-fields";
import type { IdSource } from "@field/validators/voters/import-fields";

import type { VoterRow } from "./to-voter";

export type VoterIds = Partial<Record<IdSource, string | null>>;

/** A spreadsheet drops an id's leading zeros. */
export const withoutZeros = (id: string): string =>
  id.startsWith("0") ? id.replace(/^0+(?=\d+$)/, "") : id;

const keyOf = (...parts: (string | null)[]): string =>
  hash("md5", parts.join("|").toUpperCase());

/** The keys of `former_voter` for these ids. They are hashes, so that a deleted voter's details are not kept. */
export function formerIdKeys(ids: VoterIds): string[] {
  return ID_SOURCES.flatMap((source) => {
    const id = ids[source];
    return id ? keyOf(source, withoutZeros(id)) : [];
  });
}

/** The same for a name with its address, and with its birth date. */
export function formerNameKeys({
  matchKey,
  firstName,
  lastName,
  suffix,
  dob,
}: Pick<
  VoterRow,
  "matchKey" | "firstName" | "lastName" | "suffix" | "dob"
>): string[] {
  return [
    ...(matchKey ? [keyOf(matchKey.replaceAll("-", ""), suffix)] : []),
    ...(dob ? [keyOf(firstName, lastName, dob)] : []),
  ];
}

/** The key of a row that gives one person's id to another. */
export function sharedIdKey({
  ids,
  firstName,
  lastName,
}: {
  ids: VoterIds;
  firstName: string;
  lastName: string;
}): string {
  return keyOf(firstName, lastName, ...formerIdKeys(ids));
}
