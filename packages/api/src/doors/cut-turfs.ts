import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import { insertRows } from "@field/db";
import type { CampaignScope } from "@field/db";
import { turf } from "@field/db/schema/doors/turfs";
import type { Building } from "@field/rules/doors/households";
import { groupHouseholds } from "@field/rules/doors/households";
import { splitTurfs } from "@field/rules/doors/split-turfs";
import type { Bounds } from "@field/rules/platform/bounds";
import { counted } from "@field/rules/platform/wording";
import { TURF_LIMITS } from "@field/validators/doors/turf-options";
import type {
  DrawnTurf,
  ListSplit,
  SplitResult,
  TurfPolygon,
} from "@field/validators/doors/turfs";

import { loadScript } from "../contacts";
import { refuse } from "../platform/errors";
import { drawnShapeTests } from "../platform/parsing/drawn-shapes";
import { everyTime } from "../platform/repeats/once";
import type { Once } from "../platform/repeats/once";
import type { Transact } from "../platform/services";
import { addAssignees } from "../team";
import { addNewcomers } from "./join-turfs";
import { listResidents } from "./list-doors";
import type { TurfResident } from "./read-residents";
import { sortResidents } from "./sort-residents";
import { lockTurfsOfList, turfsOfList } from "./turfs-of-list";

interface Cut {
  name: string;
  polygon: TurfPolygon;
  buildings: Building<TurfResident>[];
}

/** Saves a draft of the list's buildings inside a shape, and returns its id. */
export async function drawTurf(
  transact: Transact,
  drawn: DrawnTurf,
  once: Once,
): Promise<string> {
  const isInside = drawnShapeTests([drawn.polygon])[0]!;
  const buildings = groupHouseholds(
    await listResidents(transact, drawn.listId),
  ).filter(({ at }) => isInside(...at));
  if (!buildings.length)
    throw refuse(
      "BAD_REQUEST",
      "None of this list's doors is inside that shape.",
    );
  return transact(
    once(async (scope) => {
      const [id] = await saveDrafts(scope, drawn, [{ ...drawn, buildings }]);
      await addAssignees(
        scope,
        { id: id!, kind: "canvass" },
        drawn.assigneeIds,
      );
      return id!;
    }),
  );
}

/** Splits the list's buildings that are in no turf yet into drafts. Its other voters who are in none join the turf that has their building. */
export async function splitList(
  transact: Transact,
  split: ListSplit,
  once: Once = everyTime,
): Promise<SplitResult> {
  const residents = await listResidents(transact, split.listId);
  const earlier = await transact((scope) => turfsOfList(scope, split.listId));
  const { free, newcomers } = await sortResidents(transact, earlier, residents);
  const parts = splitTurfs(groupHouseholds(free), split.doorsPerTurf);
  if (parts.length > TURF_LIMITS.turfsPerSplit)
    throw refuse(
      "BAD_REQUEST",
      `That would make more than ${counted(TURF_LIMITS.turfsPerSplit, "turf")}. Choose more doors per turf.`,
    );
  return transact(
    once(async (scope) => {
      if (
        !isDeepStrictEqual(await lockTurfsOfList(scope, split.listId), earlier)
      )
        throw refuse(
          "CONFLICT",
          "This list's turfs have just changed. Try again.",
        );
      const joinedTurfs = await addNewcomers(scope, earlier, newcomers);
      if (!parts.length && !joinedTurfs)
        throw refuse(
          "BAD_REQUEST",
          newcomers.size
            ? "The voters left live in buildings whose turfs are full. Draw a shape around them."
            : "This list has no doors left to split.",
        );
      const cuts = parts.map(({ buildings, bounds }, position) => ({
        name: `${split.name} ${earlier.length + position + 1}`,
        polygon: rectangle(bounds),
        buildings,
      }));
      return { ids: await saveDrafts(scope, split, cuts), joinedTurfs };
    }),
  );
}

async function saveDrafts(
  scope: CampaignScope,
  { listId, scriptId }: Pick<DrawnTurf, "listId" | "scriptId">,
  cuts: Cut[],
): Promise<string[]> {
  if (scriptId) await loadScript(scope, scriptId);
  const rows = cuts.map(({ name, polygon, buildings }) => ({
    campaignId: scope.campaignId,
    id: randomUUID(),
    name,
    listId,
    scriptId,
    polygon,
    voterOrdinals: buildings
      .flatMap(({ households }) => households.flat())
      .map(({ ordinal }) => ordinal),
    createdAt: scope.now,
  }));
  if (rows.some((row) => row.voterOrdinals.length > TURF_LIMITS.voters))
    throw refuse(
      "BAD_REQUEST",
      `A turf holds at most ${counted(TURF_LIMITS.voters, "voter")}. Make it smaller.`,
    );
  await insertRows(scope, turf, rows);
  return rows.map(({ id }) => id);
}

function rectangle([west, south, east, north]: Bounds): TurfPolygon {
  return {
    type: "Polygon",
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  };
}
