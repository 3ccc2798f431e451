// Tells a removed member so, and what became of the work that was still on this device.
import type { ReactElement } from "react";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { fromServer, plural, t } from "@field/rules/platform/translate";

import { Banner } from "~/components/ui";
import type { Owner } from "~/lib/session";
import type { OutboxEntry } from "~/platform/outbox-entry";
import { storedEntries, useOutboxState } from "./outbox-state";
import { syncNow } from "./sync";

const isPending = ({ refusal }: OutboxEntry) => refusal === null;

function describe(left: OutboxEntry[]): string {
  const pending = left.filter(isPending).length;
  if (pending > 0)
    return plural(
      pending,
      "# result is still on this device, and will go to its admins once you are connected.",
      "# results are still on this device, and will go to its admins once you are connected.",
    );
  if (left[0])
    return plural(
      left.length,
      "# result was not accepted: “{refusal}” Its admins have the rest of your work.",
      "# results were not accepted: “{refusal}” Its admins have the rest of your work.",
      { refusal: fromServer(left[0].refusal!) },
    );
  return t("Its admins have all that you logged on this device.");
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
      title={t("You were removed from {campaignName}", {
        campaignName: removal.campaignName,
      })}
      message={left ? describe(left) : t("Handing in your work…")}
      action={
        left?.some(isPending)
          ? { label: t("Sync now"), onPress: () => refetch() }
          : undefined
      }
    />
  );
}
