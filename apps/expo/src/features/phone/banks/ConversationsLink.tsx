// The way to the feed, with how many conversations wait there.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { ListRow } from "~/components/ui";
import { trpc } from "~/lib/api";
import { formatCount } from "~/lib/format";
import { useLive } from "~/lib/use-live";

export function ConversationsLink({
  assignmentId,
  divider,
}: {
  assignmentId?: string;
  divider?: boolean;
}): ReactElement {
  const { data } = useQuery(
    trpc.conversations.counts.queryOptions(
      { filters: { assignmentId } },
      useLive("conversations", "attempts"),
    ),
  );
  return (
    <ListRow
      icon="star"
      title="Conversations"
      subtitle={
        data?.open
          ? `${formatCount(data.open)} to follow up`
          : "Notes from the best calls"
      }
      divider={divider}
      onPress={() =>
        router.push({
          pathname: "/conversations",
          params: assignmentId ? { assignmentId } : {},
        })
      }
    />
  );
}
