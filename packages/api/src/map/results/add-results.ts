import { sumBy, uniq } from "es-toolkit";

import type { AreaResult } from "@field/db/schema/map/plan";
import { counted, cutText } from "@field/rules/platform/wording";
import { precinctName } from "@field/rules/voters/precinct-name";
import type { AddedResults } from "@field/validators/map/contests";
import { MAP_LIMITS } from "@field/validators/map/map-options";

import type { Once } from "../../platform/repeats/once";
import { everyTime } from "../../platform/repeats/once";
import { readTable } from "../../platform/tables/read-table";
import { whileCampaignLasts } from "../../platform/while-campaign-lasts";
import { recordAction } from "../../team";
import type { IndexReader } from "../voter-index/evaluate-filters";
import { openIndex } from "../voter-index/open-index";
import { countByArea, findLayer } from "../voter-index/reading/area-layers";
import { matchPrecincts } from "./match-precincts";
import type { FileContest, FilePrecinct } from "./read-results";
import { ballotsCast, readResults } from "./read-results";
import { saveContests } from "./stored-contests";

/** "2018 general" for `20181106__fl__general__precinct.csv`. A name that does not say as much is kept. */
function sourceOf(fileName: string): string {
  const name = fileName.replace(/\.\w{2,4}$/, "").replace(/[\s_-]+/g, " ");
  const year = /(?<!\d)(19|20)\d\d(?=(\d{4})?(?!\d))/.exec(name)?.[0];
  const kinds = name.match(/special|presidential|general|primary|runoff/gi);
  return year && kinds
    ? [year, ...kinds].join(" ").toLowerCase()
    : cutText(name.trim(), MAP_LIMITS.nameLength) || "Results";
}

function resultsByArea(
  { candidates, counts }: FileContest,
  areaIds: Map<FilePrecinct, string>,
): Record<string, AreaResult> {
  const byArea: Record<string, AreaResult> = {};
  const names = [...candidates.keys()];
  for (const [precinct, lines] of counts) {
    const id = areaIds.get(precinct);
    if (id === undefined) continue;
    const earlier = byArea[id];
    const inContest = sumBy([...lines.values()], ({ value }) => value);
    byArea[id] = {
      votes: names.map(
        (name, at) => (earlier?.votes[at] ?? 0) + (lines.get(name)?.value ?? 0),
      ),
      // A precinct outside the district may be listed, with no votes.
      ballots:
        (earlier?.ballots ?? 0) +
        (inContest && (ballotsCast(precinct) || inContest)),
      registered: (earlier?.registered ?? 0) + precinct.registered || null,
    };
  }
  return byArea;
}

/** Adds the contests of a precinct results file to a layer. A bad file changes nothing. */
export async function addResults(
  { services, member }: IndexReader & { member: { id: string } },
  layerId: string,
  upload: { name: string; file: Buffer },
  once: Once = everyTime,
): Promise<AddedResults> {
  const index = await openIndex(services, member.campaignId);
  const layer = findLayer(index, layerId);
  const source = sourceOf(upload.name);
  const { precincts, contests } = await readTable(upload.file, (table) =>
    readResults(table, /primary/i.test(source)),
  );
  const areaIds = await matchPrecincts(index, layer, precincts);
  const found = [...contests]
    .map(([office, contest]) => ({
      office: cutText(office, 300) || source,
      parties: contest.candidates,
      byArea: resultsByArea(contest, areaIds),
    }))
    .filter(({ byArea }) => Object.keys(byArea).length > 0);

  const hasCounties = uniq(precincts.map(({ county }) => county)).length > 1;
  const [matched, voters] = [
    new Set(areaIds.values()),
    countByArea(layer, index.voters.active.bits),
  ];
  return {
    unmatched: precincts
      .filter((precinct) => !areaIds.has(precinct))
      .map(({ label, county }) =>
        precinctName(label, hasCounties ? county : ""),
      ),
    areasWithout: layer
      .areas()
      .filter(({ id }) => voters[id] && !matched.has(id))
      .map(({ label }) => label),
    contests: await whileCampaignLasts(index.transact)(
      once(async (scope) => {
        await recordAction(
          scope,
          member.id,
          "import",
          `Added ${counted(found.length, "contest")} from ${source} to the map layer "${layer.info.name}"`,
        );
        return saveContests(scope, { layerId, source }, found);
      }),
    ),
  };
}
