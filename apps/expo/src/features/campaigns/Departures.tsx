// Word of the campaigns that are no longer listed, and why.
import type { ReactElement } from "react";

import { Banner } from "~/components/ui";
import { useSession } from "~/lib/session";

export function Departures(): ReactElement {
  const { ended } = useSession();
  return (
    <>
      {ended && (
        <Banner
          message={
            ended.wasDeleted
              ? `${ended.campaignName} was deleted.`
              : `${ended.campaignName} was deleted, or a return code moved your place in it to another device.`
          }
        />
      )}
    </>
  );
}
