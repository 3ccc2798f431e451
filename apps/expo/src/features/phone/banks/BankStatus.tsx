// Whether a phone bank is open, and how many are calling in it.
import type { ReactElement } from "react";

import type { PhoneStatus } from "@field/validators/phone/phone-options";

import { Badge } from "~/components/ui";
import { formatCount } from "~/lib/format";

export function BankStatus({
  status,
  callersNow,
}: {
  status: PhoneStatus;
  callersNow: number;
}): ReactElement {
  if (status === "paused")
    return <Badge label="Paused" tone="caution" icon="pause" />;
  if (status === "closed") return <Badge label="Closed" icon="archive" />;
  if (callersNow === 0) return <Badge label="Open" tone="link" />;
  return (
    <Badge
      label={`${formatCount(callersNow)} calling now`}
      tone="good"
      icon="phone-call"
    />
  );
}
