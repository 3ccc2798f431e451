import { TZDate } from "@date-fns/tz";
import { format, startOfDay, subDays } from "date-fns";

import type { CampaignScope } from "@field/db";

import { campaignTimeZone } from "../../team";

export interface LocalDay {
  date: string;
  start: Date;
  end: Date;
}

export type DaysAgo = (days: number) => LocalDay;

export async function localDays(
  scope: CampaignScope,
  timeZone?: string,
): Promise<DaysAgo> {
  const now = new TZDate(
    scope.now,
    timeZone ?? (await campaignTimeZone(scope)),
  );
  const midnight = (days: number): Date =>
    new Date(+startOfDay(subDays(now, days)));
  return (days) => ({
    date: format(subDays(now, days), "yyyy-MM-dd"),
    start: midnight(days),
    end: midnight(days - 1),
  });
}
