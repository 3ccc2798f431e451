import type { CallBlock } from "@field/validators/fundraising/call-time";

import { formatDateTime, formatTime } from "~/lib/format";

/** "Mar 4, 2:00 PM to 4:00 PM · Ana Ruiz". */
export function describeBlock({ start, end, ownerName }: CallBlock): string {
  return `${formatDateTime(start)} to ${formatTime(end)} · ${ownerName}`;
}
