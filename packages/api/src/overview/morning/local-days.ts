import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { voter } from "@field/db/schema/voters/voters";
import { DAY_MS } from "@field/rules/platform/durations";

import { wallClock } from "../../phone";

export interface LocalDay {
  date: string;
  start: Date;
  end: Date;
}

export type DaysAgo = (days: number) => LocalDay;

function midnightIn(timeZone: string, utcMidnight: number): Date {
  const nearer = (guess: number): number =>
    guess +
    utcMidnight -
    Date.parse(`${wallClock(new Date(guess), timeZone).replace(" ", "T")}Z`);
  // Twice, since the clocks may change between the first guess and the answer.
  return new Date(nearer(nearer(utcMidnight)));
}

export async function localDays(
  scope: CampaignScope,
  askedZone?: string,
): Promise<DaysAgo> {
  const [first] = await scope.db
    .select({ timeZone: voter.timeZone })
    .from(voter)
    .where(ofCampaign(scope, voter))
    .orderBy(voter.ordinal)
    .limit(1);
  const timeZone = askedZone ?? first?.timeZone ?? "UTC";
  const today = Date.parse(wallClock(scope.now, timeZone).slice(0, 10));
  return (days) => {
    const day = today - days * DAY_MS;
    return {
      date: new Date(day).toISOString().slice(0, 10),
      start: midnightIn(timeZone, day),
      end: midnightIn(timeZone, day + DAY_MS),
    };
  };
}
