// What the connections need from finance: a failed sync, or deposits to review.
import type { ReactElement } from "react";
import { router } from "expo-router";

import { counted } from "@field/rules/platform/wording";

import { Banner } from "~/components/ui";
import { useConnections } from "./use-connections";

export function ConnectionNotices(): ReactElement | null {
  const { data } = useConnections();
  if (!data) return null;
  return (
    <>
      {[data.actBlue, ...data.banks].some((each) => each?.lastError) && (
        <Banner
          tone="caution"
          message="A sync had trouble, so totals may be behind."
          action={{
            label: "See why",
            onPress: () => router.push("/donors/connections"),
          }}
        />
      )}
      {data.depositsToReview > 0 && (
        <Banner
          message={`${counted(data.depositsToReview, "bank deposit")} to review.`}
          action={{
            label: "Review",
            onPress: () => router.push("/donors/deposits"),
          }}
        />
      )}
    </>
  );
}
