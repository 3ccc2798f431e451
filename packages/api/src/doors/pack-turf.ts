import type { CampaignScope } from "@field/db";
import type { Settings } from "@field/env";
import { translationFor } from "@field/rules/contacts/script-translation";
import { boundsOfPoints, padBounds } from "@field/rules/platform/bounds";
import { naturalOrder } from "@field/rules/platform/natural-order";
import { TURF_LIMITS } from "@field/validators/doors/turf-options";
import type { Stop, TurfPacket } from "@field/validators/doors/turfs";
import type { Voter } from "@field/validators/voters/voters";

import { keptOnCards, loadScript } from "../contacts";
import {
  currentBallots,
  readVotersByOrdinal,
  streetsInBounds,
} from "../voters";
import type { TurfRow } from "./find-turfs";
import { readDoorResults } from "./read-door-results";
import { inStreetOrder } from "./street-order";
import type { TurfSurvey } from "./survey-turfs";
import { surveyTurf } from "./survey-turfs";

/** About 400 metres. */
const STREET_MARGIN = 0.004;

/** The reply's schema cuts each voter down to their card. */
export async function packTurf(
  scope: CampaignScope,
  turf: TurfRow,
  readerId: string,
  { PUBLIC_URL, WEATHER_URL }: Settings,
): Promise<TurfPacket> {
  const survey = await surveyTurf(scope, turf);
  const voters = await votersOf(scope, survey);
  const ballotOf = await currentBallots(scope, [...voters.keys()]);
  const script = turf.scriptId ? await loadScript(scope, turf.scriptId) : null;
  const keptOf = await keptOnCards(scope, script ? [script.versionId] : [], [
    ...voters.keys(),
  ]);
  const stops = toStops(
    survey,
    new Map(
      Array.from(voters, ([ordinal, voter]) => [
        ordinal,
        {
          ...voter,
          ballot: ballotOf(ordinal),
          kept: keptOf(ordinal),
          scriptLanguage: translationFor(script, voter.language),
        },
      ]),
    ),
  );
  const nearby = padBounds(
    boundsOfPoints(stops.map(({ at }) => at)),
    STREET_MARGIN,
  );
  return {
    ...survey.summary,
    polygon: turf.polygon,
    stops,
    results: await readDoorResults(scope, turf.id, readerId),
    script,
    streets: stops.length
      ? await streetsInBounds(scope, nearby, { limit: TURF_LIMITS.streets })
      : [],
    link: `${PUBLIC_URL}/app/canvass/${turf.id}`,
    weatherUrl: WEATHER_URL,
  };
}

/** By ordinal. One who was deleted since the survey is left out. */
export async function votersOf(
  scope: CampaignScope,
  { buildings }: TurfSurvey,
): Promise<Map<number, Voter>> {
  const residents = buildings.flatMap(({ households }) => households.flat());
  return readVotersByOrdinal(
    scope,
    residents.map(({ ordinal }) => ordinal),
  );
}

function toStops(
  { buildings }: TurfSurvey,
  voters: Map<number, Voter>,
): Stop[] {
  const stops = buildings.flatMap(({ at, households }) => {
    const units = households
      .sort((a, b) => naturalOrder.compare(a[0]!.unitKey, b[0]!.unitKey))
      .map((household) =>
        household.flatMap(({ ordinal }) => voters.get(ordinal) ?? []),
      )
      .filter((people) => people.length > 0);
    const doors = units.map((people) => ({
      id: people[0]!.id,
      unit: people[0]!.unit,
      voters: people,
    }));
    const first = units[0]?.[0];
    if (!first) return [];
    const { id, address, city } = first;
    return { id, address, city, at, doors };
  });
  return inStreetOrder(stops);
}
