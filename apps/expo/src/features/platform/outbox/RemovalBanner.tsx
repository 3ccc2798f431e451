// Tells a removed member so, and what became of the work that was still on this device.
import type { ReactElement } from "react";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { counted } from "@field/rules/platform/wording";

import { Banner } from "~/components/ui";
import type { Owner } from "~/lib/session";
import type { OutboxEntry } from "~/platform/outbox-entry";
import { storedEntries, useOutboxState } from "./outbox-state";
import { syncNow } from "./sync";

const isPending = ({ refusal }: OutboxEntry) => refusal === null;

function describe(left: OutboxEntry[]): string {
  const pending = left.filter(isPending).length;
  if (pending > 0)
    return `${counted(pending, "result is", "results are")} still on this device, and will go to its admins once you are connected.`;
  if (left[0])
    return `${counted(left.length, "result was", "results were")} not accepted: “${left[0].refusal}” Its admins have the rest of your work.`;
  return "Its admins have all that you logged on this device.";
}

export function RemovalBanner({ removal }: { removal: Owner }): ReactElement {
  const syncedAt = useOutboxState((state) => state.syncedAt);
  const { data: left, refetch } = useQuery({
    queryKey: ["left-on-device", removal, syncedAt],
    queryFn: () => syncNow().then(() => storedEntries(removal)),
    placeholderData: keepPreviousData,
  });
  return (
    <Banner
      tone="caution"
      title={`You were removed from ${removal.campaignName}`}
      message={left ? describe(left) : "Handing in your work…"}
      action={
        left?.some(isPending)
          ? { label: "Sync now", onPress: () => refetch() }
          : undefined
      }
    />
  );
}
