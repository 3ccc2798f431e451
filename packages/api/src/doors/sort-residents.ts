import { doorKeyOf } from "@field/rules/doors/households";

import type { Transact } from "../platform/services";
import type { TurfResident } from "./read-residents";
import { readManyResidents } from "./read-residents";
import { stillInTurf } from "./still-in-turf";
import type { ListTurf } from "./turfs-of-list";

/** Ordinals, by the id of the turf that they belong in. */
export type Newcomers = Map<string, number[]>;

interface SortedResidents {
  /** In none of the turfs, though one has their building. */
  newcomers: Newcomers;
  /** In buildings that none of the turfs has. */
  free: TurfResident[];
}

/** Sorts out the residents whom these turfs do not hold. A newcomer belongs with their door, or else their building; where drawn turfs overlap, in the newest. */
export async function sortResidents(
  transact: Transact,
  turfs: ListTurf[],
  residents: TurfResident[],
): Promise<SortedResidents> {
  const newcomers: Newcomers = new Map();
  if (!turfs.length) return { newcomers, free: residents };

  const known = new Map(residents.map((each) => [each.ordinal, each]));
  const unread = turfs
    .flatMap(({ ordinals }) => ordinals)
    .filter((ordinal) => !known.has(ordinal));
  for (const each of await readManyResidents(transact, unread))
    known.set(each.ordinal, each);

  const held = new Set<number>();
  const turfAt = new Map<string, string>();
  for (const { id, reach, ordinals } of turfs) {
    const everyone = ordinals.flatMap((ordinal) => known.get(ordinal) ?? []);
    for (const each of stillInTurf(reach, everyone)) {
      held.add(each.ordinal);
      turfAt.set(each.buildingKey, id).set(doorKeyOf(each), id);
    }
  }

  const free: TurfResident[] = [];
  for (const each of residents) {
    if (held.has(each.ordinal)) continue;
    const id = turfAt.get(doorKeyOf(each)) ?? turfAt.get(each.buildingKey);
    if (!id) free.push(each);
    else if (newcomers.has(id)) newcomers.get(id)!.push(each.ordinal);
    else newcomers.set(id, [each.ordinal]);
  }
  return { newcomers, free };
}
