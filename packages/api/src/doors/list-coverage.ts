// Which of a list's doors its own turfs leave out, and which of them other lists' turfs hold.
import { isComplete } from "@field/rules/doors/turf-progress";
import type {
  ListCoverage,
  PlannedCut,
  TurfOverlap,
} from "@field/validators/doors/turfs";

import {
  both,
  countBits,
  either,
  emptyBitset,
  hasBit,
  ordinalsOf,
  setBit,
  withFilters,
  without,
} from "../map";
import type { Bitset, IndexReader, VoterIndex } from "../map";
import { found } from "../platform/errors";
import { transactIn } from "../platform/services";
import { turfHeads } from "./find-turfs";
import type { SurveyedTurf } from "./turf-board";
import { turfBoards } from "./turf-board";

function listName({ lists }: VoterIndex, listId: string): string {
  return found(
    lists.find(({ id }) => id === listId),
    "list",
  ).name;
}

function needKnock({ voters }: VoterIndex, among: Bitset): Bitset {
  return [voters.departed, voters.alreadyVoted, voters.saysVoted].reduce(
    (left, { bits }) => without(left, bits),
    among,
  );
}

function heldByTurfsOf(
  index: VoterIndex,
  turfs: Map<string, SurveyedTurf>,
  listId: string,
): Bitset {
  const held = emptyBitset(index.capacity);
  for (const turf of turfs.values()) {
    if (turf.listId !== listId) continue;
    const away = new Set(turf.movedAway);
    for (const ordinal of turf.ordinals)
      if (!away.has(ordinal)) setBit(held, ordinal, true);
  }
  return held;
}

/** The list's voters who still need a knock and are in none of its turfs, with a door and without. */
export async function listCoverage(
  reader: IndexReader,
  listId: string,
): Promise<ListCoverage> {
  const { turfs } = await turfBoards.open(
    reader.services,
    reader.member.campaignId,
  );
  return withFilters(reader, { inLists: [listId] }, ({ index, matching }) => {
    const name = listName(index, listId);
    const held = heldByTurfsOf(index, turfs, listId);
    const { active, door, zip } = index.voters;
    const left = without(needKnock(index, matching), held);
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

/** Other lists' unfinished turfs that would share a door with the cut, though for another voter. Those sharing most come first. */
export async function turfOverlaps(
  reader: IndexReader,
  { listId, polygon }: PlannedCut,
): Promise<TurfOverlap[]> {
  const { services, member } = reader;
  const { turfs } = await turfBoards.open(services, member.campaignId);
  const rings =
    polygon?.type === "Polygon" ? [polygon.coordinates] : polygon?.coordinates;
  const shapes = rings?.map((coordinates) => ({
    type: "Polygon" as const,
    coordinates,
  }));
  const shared = await withFilters(
    reader,
    { inLists: [listId], shapes },
    ({ index, matching }) => {
      listName(index, listId);
      const others = [...turfs].filter(
        ([, turf]) => turf.listId !== listId && !isComplete(turf.progress),
      );
      const counts = new Map<string, number>();
      if (!others.length) return counts;

      const { active, door } = index.voters;
      const waiting = needKnock(index, active.bits);
      const cut = polygon
        ? matching
        : without(matching, heldByTurfsOf(index, turfs, listId));
      // By door id: 0 outside the cut, and otherwise the last turf that counted it. Id 0 is no door.
      const countedBy = new Int32Array(door.room + 1);
      for (const ordinal of ordinalsOf(both(cut, waiting)))
        countedBy[door.ids[ordinal]!] = -1;
      countedBy[0] = 0;
      others.forEach(([id, { ordinals, movedAway }], position) => {
        const mark = position + 1;
        let doors = 0;
        for (const ordinal of ordinals) {
          const doorId = door.ids[ordinal] ?? 0;
          if (!countedBy[doorId] || countedBy[doorId] === mark) continue;
          if (!hasBit(waiting, ordinal) || movedAway.includes(ordinal))
            continue;
          countedBy[doorId] = mark;
          doors++;
        }
        if (doors) counts.set(id, doors);
      });
      return counts;
    },
  );
  if (!shared.size) return [];
  const heads = await transactIn(services, member.campaignId)(turfHeads);
  return heads
    .map(({ id, name }) => ({ id, name, doors: shared.get(id) ?? 0 }))
    .filter(({ doors }) => doors > 0)
    .sort((a, b) => b.doors - a.doors);
}
