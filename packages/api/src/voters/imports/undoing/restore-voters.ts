import { difference, omit, union } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import type { VoterValues } from "@field/db/schema/voters/imports";

import { readKeptRows } from "../../kept/kept-rows";
import { lockingLookups } from "../matching/voter-lookups";
import type { Voter } from "../rows/person";
import { VoterEdits } from "../saving/voter-edits";
import type { Change } from "./undo-record";
import { PARTS } from "./voter-parts";

type Phones = Partial<Pick<Voter, "phone" | "sparePhones">>;

export const isSlot = (key: string): boolean => /^\d/.test(key);

/** In the order of dialing. */
export const phonesIn = ({ phone, sparePhones = [] }: Phones): string[] =>
  phone ? [phone, ...sparePhones] : sparePhones;

export const phonesAdded = ({ before, after }: Change): string[] =>
  difference(phonesIn(after), phonesIn(before));

/** Puts back the values that these changes replaced, but for what an admin has corrected. */
export async function restoreVoters(
  scope: CampaignScope,
  changes: Change[],
): Promise<void> {
  const byOrdinal = new Map(changes.map((change) => [change.ordinal, change]));
  const ordinals = [...byOrdinal.keys()];
  const voters = await lockingLookups(scope).by("ordinal", ordinals);
  const edits = new VoterEdits(await readKeptRows(scope, ordinals));
  for (const voter of voters) {
    const change = byOrdinal.get(voter.ordinal)!;
    const slots = Object.keys(change.before).filter(isSlot);
    const values: VoterValues = {
      ...change.before,
      ...phonesBefore(voter, change),
    };
    edits.set(
      voter,
      omit(values, [...slots, ...correctedColumns(voter, change)]),
    );
    edits.setKept(
      voter,
      slots.map(Number),
      slots.map((slot) => change.before[slot] as string),
      { erase: true },
    );
  }
  await edits.write(scope);
}

/** Takes out the numbers that the change added, and leaves those that other files have added since. */
function phonesBefore(voter: Voter, change: Change): Phones {
  const added = phonesAdded(change);
  if (added.length === 0)
    return { phone: voter.phone, sparePhones: voter.sparePhones };
  const crowdedOut = difference(
    phonesIn(change.before),
    phonesIn(change.after),
  );
  const left = union(difference(phonesIn(voter), added), crowdedOut);
  const phone =
    [voter.phone, (change.before as Phones).phone].find(
      (one) => one && left.includes(one),
    ) ??
    left.at(-1) ??
    null;
  return { phone, sparePhones: left.filter((one) => one !== phone) };
}

function correctedColumns(
  { correctedFields, placement }: Voter,
  { before }: Change,
): string[] {
  const has = (field: string): boolean => correctedFields.includes(field);
  const hasMoved = has("address") || has("zip");
  return [
    ...correctedFields,
    ...(has("dob") ? PARTS.birth : []),
    ...(has("phone") ? ["sparePhones"] : []),
    ...(has("precinct") ? PARTS.precinct : []),
    ...(hasMoved ? [...PARTS.home, ...PARTS.precinct, ...PARTS.district] : []),
    // A pin that was put at the address which is being taken back goes with it.
    ...(hasMoved || (placement === "admin" && !("address" in before))
      ? PARTS.pin
      : []),
  ];
}
