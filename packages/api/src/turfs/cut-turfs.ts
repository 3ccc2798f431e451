import { randomUUID } from "node:crypto";

import { insertRows } from "@field/db";
import type { CampaignScope } from "@field/db";
import { turf } from "@field/db/schema/turfs";
import type { Bounds } from "@field/rules/bounds";
import type { Building } from "@field/rules/households";
import { groupHouseholds } from "@field/rules/households";
import { shapeTest } from "@field/rules/point-in-polygon";
import { splitTurfs } from "@field/rules/split-turfs";
import { counted } from "@field/rules/wording";
import { TURF_LIMITS } from "@field/validators/turf-options";
import type {
  DrawnTurf,
  ListSplit,
  TurfPolygon,
} from "@field/validators/turfs";

import { refuse } from "../errors";
import { loadScript } from "../scripts";
import type { Transact } from "../services";
import { addAssignees } from "../work";
import { listResidents, ordinalsInTurfs } from "./list-doors";
import type { TurfResident } from "./read-residents";

interface Cut {
  name: string;
  polygon: TurfPolygon;
  buildings: Building<TurfResident>[];
}

/** Saves a draft of the list's buildings inside a shape, and returns its id. */
export async function drawTurf(
  transact: Transact,
  drawn: DrawnTurf,
): Promise<string> {
  const isInside = shapeTest(drawn.polygon);
  const buildings = groupHouseholds(
    await listResidents(transact, drawn.listId),
  ).filter(({ at }) => isInside(...at));
  if (!buildings.length)
    throw refuse(
      "BAD_REQUEST",
      "None of this list's doors is inside that shape.",
    );
  return transact(async (scope) => {
    const [id] = await saveDrafts(scope, drawn, [{ ...drawn, buildings }]);
    await addAssignees(scope, { id: id!, kind: "canvass" }, drawn.assigneeIds);
    return id!;
  });
}

/** Splits the list's doors that are in no turf yet into drafts, and returns their ids. */
export async function splitList(
  transact: Transact,
  split: ListSplit,
): Promise<string[]> {
  const residents = await listResidents(transact, split.listId);
  const held = await transact((scope) => ordinalsInTurfs(scope, split.listId));
  const parts = splitTurfs(
    groupHouseholds(residents.filter(({ ordinal }) => !held.has(ordinal))),
    split.doorsPerTurf,
  );
  if (!parts.length)
    throw refuse("BAD_REQUEST", "This list has no doors left to split.");
  if (parts.length > TURF_LIMITS.turfsPerSplit)
    throw refuse(
      "BAD_REQUEST",
      `That would make more than ${counted(TURF_LIMITS.turfsPerSplit, "turf")}. Choose more doors per turf.`,
    );
  return transact(async (scope) => {
    const ids = [scope.campaignId, split.listId];
    // Splits of one list go in single file, so that two at once cannot both take the same doors.
    await scope.sql(
      "select from saved_list where campaign_id = $1 and id = $2 for no key update",
      ids,
    );
    if ((await ordinalsInTurfs(scope, split.listId)).size !== held.size)
      throw refuse(
        "CONFLICT",
        "This list's turfs have just changed. Try again.",
      );
    const earlier = await scope.sql(
      "select from turf where campaign_id = $1 and list_id = $2",
      ids,
    );
    const cuts = parts.map(({ buildings, bounds }, position) => ({
      name: `${split.name} ${earlier.length + position + 1}`,
      polygon: rectangle(bounds),
      buildings,
    }));
    return saveDrafts(scope, split, cuts);
  });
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
