import { isUndefined, mapValues, omit, omitBy } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import { voter } from "@field/db/schema/voters/voters";
import { timeZoneAt } from "@field/geo/time-zone";
import { voterField } from "@field/rules/voters/voter-fields";
import type { VoterChanges } from "@field/validators/voters/voter-correction";
import type { Voter } from "@field/validators/voters/voters";

import { refuse } from "../../platform/errors";
import { toE164 } from "../../platform/to-e164";
import { recordAction } from "../../team";
import type { Mover } from "../events";
import { voterCorrected, votersChanged } from "../events";
import { isVoter, lockVoter } from "./read-voters";
import type { Relocation } from "./relocate";
import { areasAt, relocate } from "./relocate";
import type { VoterRow } from "./to-voter";
import { toVoter } from "./to-voter";

const EARLIEST_BIRTH = "1900-01-01";

/** Applies an admin's corrections, and notes each field so that a later import leaves it alone. */
export async function correctVoter(
  mover: Mover,
  memberId: string,
  id: string,
  changes: VoterChanges,
): Promise<{ voter: Voter; needsPin: boolean }> {
  const location = await relocate(mover, id, changes);
  return {
    voter: await mover.transact((scope) =>
      applyChanges(scope, memberId, id, changes, location),
    ),
    needsPin: location?.placement === "zip",
  };
}

async function applyChanges(
  scope: CampaignScope,
  memberId: string,
  id: string,
  given: VoterChanges,
  location: Relocation | undefined,
): Promise<Voter> {
  const row = await lockVoter(scope, id);
  const stated: VoterChanges = omitBy(tidied(given, scope.now), isUndefined);
  const changes: VoterChanges = omitBy(
    stated,
    (value, field) => value === row[field],
  );
  const fields = Object.keys(changes);
  if (fields.length === 0) return toVoter(row, scope.now);

  const { dob } = changes;
  await recordAction(
    scope,
    memberId,
    "change",
    `Corrected a voter's ${fields.join(", ")}`,
  );
  return save(scope, row, {
    ...location,
    ...stated,
    ...("precinct" in stated && { isPrecinctFromMap: false }),
    ...("dob" in changes && {
      birthYear: dob ? Number(dob.slice(0, 4)) : null,
    }),
    // Otherwise callers would go on ringing a voter who shows no phone.
    ...(changes.phone === null && { sparePhones: [] }),
    correctedFields: [...new Set([...row.correctedFields, ...fields])],
  });
}

/** The `admin` placement keeps the pin where it was put, through later imports. */
export async function movePin(
  mover: Mover,
  { id, lat, lng }: { id: string; lat: number; lng: number },
): Promise<Voter> {
  const { transact } = mover;
  const row = await transact((scope) => lockVoter(scope, id));
  const isCorrected = (field: string): boolean =>
    row.correctedFields.includes(field);
  // A file's precinct and district hold for the file's address, wherever its pin is.
  const isFileHome = !isCorrected("address") && !isCorrected("zip");
  const keepsPrecinct =
    isCorrected("precinct") ||
    (isFileHome && row.precinct !== null && !row.isPrecinctFromMap);
  const areas = omit(await areasAt(mover, row, { lat, lng }), [
    ...(keepsPrecinct ? (["precinct", "isPrecinctFromMap"] as const) : []),
    ...(isCorrected("district") || isFileHome ? (["district"] as const) : []),
  ]);
  return transact(async (scope) =>
    save(scope, await lockVoter(scope, id), {
      ...areas,
      lat,
      lng,
      placement: "admin",
      timeZone: timeZoneAt(lat, lng),
    }),
  );
}

async function save(
  scope: CampaignScope,
  row: VoterRow,
  changes: Partial<VoterRow>,
): Promise<Voter> {
  await scope.db.update(voter).set(changes).where(isVoter(scope, row.id));
  scope.touchVoters([row.ordinal]);
  await votersChanged.announce(scope, [row.ordinal]);
  await voterCorrected.announce(scope, row.id);
  return toVoter({ ...row, ...changes }, scope.now);
}

/** Spells values as an import would, so that they fall under the same chips. */
function tidied(changes: VoterChanges, now: Date): VoterChanges {
  const { dob, phone } = changes;
  if (dob && (dob < EARLIEST_BIRTH || dob > now.toISOString())) {
    throw refuse(
      "BAD_REQUEST",
      "The birth date must be between 1900 and today.",
    );
  }
  const dialed = phone && toE164(phone);
  if (phone && !dialed) {
    throw refuse(
      "BAD_REQUEST",
      "That phone number cannot be dialed. Include the area code.",
    );
  }
  const tidy = mapValues(changes, (value, name) => {
    const { read, hint } = voterField(name);
    if (!read || typeof value !== "string") return value;
    if (hint && !read(value)) throw refuse("BAD_REQUEST", hint);
    return read(value);
  }) as VoterChanges;
  return { ...tidy, phone: dialed };
}
