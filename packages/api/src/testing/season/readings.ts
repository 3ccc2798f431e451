import { CAPACITY_BANDS } from "@field/validators/fundraising/donor-options";
import type { Filters } from "@field/validators/map/filters";
import { PLAIN_METRICS, VOTER_SORTS } from "@field/validators/map/map-options";

import { inventLastName } from "../../sample/invented-people";
import type { Caller } from "../caller";
import { ISSUES } from "../varied-voters";
import type { Season } from "./open-season";

type Reading = (api: Caller["trpc"]) => Promise<unknown>;

/** One seeded request for each thing that is answered from memory, by name. */
export function seasonReadings({
  random,
  layerId,
  listId,
  bankIds,
}: Season): Record<string, Reading> {
  const filters = random.pick<Filters>([
    {},
    { inLists: [listId], hasPhone: true },
    { answers: { issue: [random.pick(ISSUES)] } },
    { contact: { contacted: false } },
    { supportScore: { min: random.between(1, 60) } },
  ]);
  const [metric, sort] = [random.pick(PLAIN_METRICS), random.pick(VOTER_SORTS)];
  const [name, capacityBand] = [
    inventLastName(random),
    random.pick(CAPACITY_BANDS),
  ];
  const id = random.pick(bankIds.slice(-2));
  return {
    count: ({ voters }) => voters.count.query({ filters, layerId }),
    summary: ({ voters }) =>
      voters.summary.query({ filters, withPrecincts: true }),
    shading: ({ voters }) =>
      voters.shading.query({ filters, layerId: "precinct", metric }),
    goal: ({ plan }) => plan.goal.query(),
    areas: ({ plan }) => plan.areas.query({ filters, layerId }),
    page: ({ voters }) => voters.search.query({ filters, sort }),
    search: ({ voters }) => voters.search.query({ text: name.slice(0, 1) }),
    dots: ({ voters }) =>
      voters.households.query({ filters, bounds: [-87, 30.6, -86.9, 30.65] }),
    layer: ({ layers }) => layers.report.query({ id: layerId }),
    standings: ({ phone }) => phone.standings.query({ id }),
    report: ({ phoneReports }) =>
      phoneReports.detail.query({ id, timeZone: "America/Chicago" }),
    readyForVan: ({ phoneReports }) => phoneReports.vanStatus.query({ id }),
    turfs: ({ turfs }) => turfs.list.query(),
    coverage: ({ turfs }) => turfs.coverage.query({ listId }),
    donors: ({ donors }) => donors.search.query({}),
    donorsOfBand: ({ donors }) => donors.search.query({ capacityBand }),
    donorsNamed: ({ donors }) => donors.search.query({ name }),
  };
}
