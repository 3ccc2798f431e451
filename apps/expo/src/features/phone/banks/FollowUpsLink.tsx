// The way to the inbox, with how many follow-ups wait there.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { ListRow } from "~/components/ui";
import { trpc } from "~/lib/api";
import { formatCount } from "~/lib/format";
import { useLive } from "~/lib/use-live";

export function FollowUpsLink({
  assignmentId,
  divider,
}: {
  assignmentId?: string;
  divider?: boolean;
}): ReactElement {
  const { data } = useQuery(
    trpc.followUps.counts.queryOptions(
      { filters: { assignmentId } },
      useLive("followUps", "attempts"),
    ),
  );
  return (
    <ListRow
      icon="star"
      title="Follow-ups"
      subtitle={
        data?.open
          ? `${formatCount(data.open)} open`
          : "What voters asked for, and the best calls"
      }
      divider={divider}
      onPress={() =>
        router.push({
          pathname: "/follow-ups",
          params: assignmentId ? { assignmentId } : {},
        })
      }
    />
  );
}
