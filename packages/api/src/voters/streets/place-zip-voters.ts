import type { CampaignScope } from "@field/db";
import { parseAddress } from "@field/geo/address/parse-address";

import type { Transact } from "../../platform/services";
import { votersChanged } from "../events";
import { locate } from "./locate";
import type { Location } from "./locate";
import { openStreetBook } from "./street-book";

const ORDINALS_AT_ONCE = 1_000;

interface ZipVoter {
  ordinal: number;
  address: string;
  city: string | null;
  zip: string;
}

/** Moves voters from their ZIP area's point to their street, where it is now known. Returns how many moved. */
export async function placeZipVoters(transact: Transact): Promise<number> {
  const streetsFor = await openStreetBook(transact);
  const [{ last }] = (await transact(({ sql, campaignId }) =>
    sql(
      "select coalesce(max(ordinal), -1) as last from voter where campaign_id = $1",
      [campaignId],
    ),
  )) as [{ last: number }];

  let placed = 0;
  for (let from = 0; from <= last; from += ORDINALS_AT_ONCE) {
    const voters = await transact(({ sql, campaignId }) =>
      sql<ZipVoter>(
        "select ordinal, address, city, zip from voter where campaign_id = $1 and ordinal >= $2 and ordinal < $3 and placement = 'zip'",
        [campaignId, from, from + ORDINALS_AT_ONCE],
      ),
    );
    const addresses = voters.map(({ address }) => parseAddress(address));
    const streets = await streetsFor(addresses);
    const moves = voters.flatMap((voter, at) => {
      const location = locate(addresses[at]!, voter.zip, streets, voter.city);
      return typeof location === "string" || location.placement === "zip"
        ? []
        : { ...voter, ...location };
    });
    if (moves.length > 0)
      placed += await transact((scope) => move(scope, moves, from));
  }
  return placed;
}

/** A voter whom an admin moved or corrected meanwhile is left alone. */
async function move(
  scope: CampaignScope,
  moves: (Omit<ZipVoter, "zip"> & Location)[],
  from: number,
): Promise<number> {
  const moved = await scope.sql<{ ordinal: number }>(
    `update voter set (lat, lng, placement, time_zone) = (
       select (move->>'lat')::float8, (move->>'lng')::float8, move->>'placement', move->>'timeZone'
       from (select $2::jsonb -> voter.ordinal::text as move) as given)
     where campaign_id = $1 and ordinal >= $3 and ordinal < $4 and placement = 'zip'
       and address = $2::jsonb -> ordinal::text ->> 'address'
     returning ordinal`,
    [
      scope.campaignId,
      JSON.stringify(
        Object.fromEntries(moves.map((one) => [one.ordinal, one])),
      ),
      from,
      from + ORDINALS_AT_ONCE,
    ],
  );
  const ordinals = moved.map(({ ordinal }) => ordinal);
  scope.touchVoters(ordinals);
  await votersChanged.announce(scope, ordinals);
  return moved.length;
}
