// The follow-ups that match the filters, newest first, a page at a time.
import type { ReactElement } from "react";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import type { FeedFilters } from "@field/validators/contacts/follow-ups";

import { Column, QueryView, ShowMore } from "~/components/ui";
import { trpc } from "~/lib/api";
import { following } from "~/lib/use-live";
import { FollowUpCard } from "./FollowUpCard";

export const FEED_REFRESH = {
  ...following("followUps", "attempts"),
  placeholderData: keepPreviousData,
};

export function Feed({
  filters,
  empty,
}: {
  filters: FeedFilters;
  empty: ReactElement;
}): ReactElement {
  const feed = useInfiniteQuery(
    trpc.followUps.search.infiniteQueryOptions(
      { filters },
      { ...FEED_REFRESH, getNextPageParam: (page) => page.nextCursor },
    ),
  );
  return (
    <QueryView query={feed}>
      {({ pages }) => {
        const followUps = pages.flatMap((page) => page.conversations);
        if (followUps.length === 0) return empty;
        return (
          <Column>
            {followUps.map((followUp) => (
              <FollowUpCard key={followUp.id} followUp={followUp} />
            ))}
            <ShowMore query={feed} variant="secondary" label="Show earlier" />
          </Column>
        );
      }}
    </QueryView>
  );
}
