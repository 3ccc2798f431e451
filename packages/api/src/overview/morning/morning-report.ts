import { mapValues } from "es-toolkit";

import { areaRows, sortAreas } from "@field/rules/map/area-table";
import { areaName } from "@field/rules/map/layer-areas";
import { MAP_LIMITS } from "@field/validators/map/map-options";
import type {
  MorningReport,
  MorningVoters,
  MorningVotersRequest,
} from "@field/validators/overview/morning";

import { votersDueFollowUp } from "../../contacts";
import type { IndexReader, VoterIndex } from "../../map";
import {
  areaTable,
  countBits,
  hasBit,
  offeredLayers,
  openIndex,
  readGoal,
} from "../../map";
import { readDayWork } from "./day-work";
import { findDryBanks } from "./dry-banks";
import { localDays } from "./local-days";

const AREAS_SHOWN = 5;

/** As in every list of voters, so that a figure equals what it opens. */
function activeOf({ voters }: VoterIndex, ordinals: number[]): number[] {
  return ordinals.filter((ordinal) => hasBit(voters.active.bits, ordinal));
}

async function findAreasBehind(
  reader: IndexReader,
  index: VoterIndex,
): Promise<MorningReport["areasBehind"]> {
  const layers = offeredLayers(index).map(({ info }) => info);
  const layer = layers.find(({ kind }) => kind === "precinct") ?? layers[0];
  if (!layer) return [];
  const rows = areaRows(
    await areaTable(reader, { layerId: layer.id, filters: {} }),
  );
  return sortAreas(
    rows.filter(({ gap = 0 }) => gap > 0),
    { by: "gap", descending: true },
  )
    .slice(0, AREAS_SHOWN)
    .map(({ id, label, goal = 0, supporters = 0 }) => ({
      id,
      name: areaName(layer.kind, label),
      goal,
      supporters,
    }));
}

/** Never call it inside a transaction. */
export async function morningReport(
  reader: IndexReader,
  timeZone?: string,
): Promise<MorningReport> {
  const index = await openIndex(reader.services, reader.member.campaignId);
  const count = (ordinals: number[]): number =>
    activeOf(index, ordinals).length;
  const daysAgo = await index.transact((scope) => localDays(scope, timeZone));
  const today = daysAgo(0).date;
  const workOf = async (days: number) =>
    mapValues(
      await index.transact((scope) => readDayWork(scope, daysAgo(days))),
      count,
    );
  const [goal, yesterday, dayBefore, due, dryBanks, areasBehind] =
    await Promise.all([
      readGoal(reader),
      workOf(1),
      workOf(2),
      index.transact((scope) => votersDueFollowUp(scope, today)),
      findDryBanks(index, daysAgo),
      findAreasBehind(reader, index),
    ]);
  return {
    today,
    voters: countBits(index.voters.active.bits),
    goal,
    yesterday,
    dayBefore,
    ballotsIn: countBits(index.voters.alreadyVoted.bits),
    followUpsDue: count(due),
    dryBanks,
    areasBehind,
  };
}

/** The voters behind a figure that no filter gives. */
export async function morningVoters(
  { services, member }: IndexReader,
  { figure, daysAgo, timeZone }: MorningVotersRequest,
): Promise<MorningVoters> {
  const index = await openIndex(services, member.campaignId);
  const found = await index.transact(
    async (scope) => {
      const day = (await localDays(scope, timeZone))(daysAgo);
      return figure === "followUpsDue"
        ? votersDueFollowUp(scope, day.date)
        : (await readDayWork(scope, day))[figure];
    },
    { readOnly: true },
  );
  const ordinals = activeOf(index, found);
  return {
    count: ordinals.length,
    ordinals: ordinals.slice(0, MAP_LIMITS.searchedOrdinals),
  };
}
