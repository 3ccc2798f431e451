import type { ListCoverage } from "@field/validators/doors/turfs";

import {
  both,
  countBits,
  either,
  emptyBitset,
  setBit,
  withFilters,
  without,
} from "../map";
import type { IndexReader } from "../map";
import { found } from "../platform/errors";
import { turfBoards } from "./turf-board";

/** The list's voters who still need a knock and are in none of its turfs, with a door and without. */
export async function listCoverage(
  reader: IndexReader,
  listId: string,
): Promise<ListCoverage> {
  const { turfs } = await turfBoards.open(
    reader.services,
    reader.member.campaignId,
  );
  const filters = { inLists: [listId], alreadyVoted: false };
  return withFilters(reader, filters, ({ index, matching }) => {
    const { name } = found(
      index.lists.find(({ id }) => id === listId),
      "list",
    );
    const held = emptyBitset(index.capacity);
    for (const turf of turfs.values()) {
      if (turf.listId !== listId) continue;
      const away = new Set(turf.movedAway);
      for (const ordinal of turf.ordinals)
        if (!away.has(ordinal)) setBit(held, ordinal, true);
    }
    const { active, departed, saysVoted, door, zip } = index.voters;
    const left = without(
      without(without(matching, departed.bits), saysVoted.bits),
      held,
    );
    const withoutDoor = countBits(both(left, zip.known()));
    const neighbours = both(held, active.bits);
    return {
      name,
      inNoTurf: countBits(left) - withoutDoor,
      doorsInNoTurf:
        door.countDistinct(either(left, neighbours)) -
        door.countDistinct(neighbours),
      withoutDoor,
    };
  });
}
