// Word of the campaigns that are no longer listed, and why.
import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";

import { Banner } from "~/components/ui";
import { RemovalBanner } from "~/features/platform/outbox";
import type { Owner } from "~/lib/session";
import { useSession } from "~/lib/session";

const isAmong = ({ campaignId }: Owner, others: Owner[] = []) =>
  others.some((other) => other.campaignId === campaignId);

export function Departures(): ReactElement {
  const { account, ended } = useSession();
  const removals = account?.removals.filter(
    (removal) => !isAmong(removal, account.memberships),
  );
  return (
    <>
      {removals?.map((removal) => (
        <RemovalBanner key={removal.memberId} removal={removal} />
      ))}
      {ended && !isAmong(ended, removals) && (
        <Banner
          message={
            ended.wasDeleted
              ? t("{campaignName} was deleted.", {
                  campaignName: ended.campaignName,
                })
              : t(
                  "{campaignName} was deleted, or a return code moved your place in it to another device.",
                  { campaignName: ended.campaignName },
                )
          }
        />
      )}
    </>
  );
}
