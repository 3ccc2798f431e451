// The conversations that match the filters, newest first, a page at a time.
import type { ReactElement } from "react";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import type { FeedFilters } from "@field/validators/contacts/conversations";

import { Column, QueryView, ShowMore } from "~/components/ui";
import { trpc } from "~/lib/api";
import { following } from "~/lib/use-live";
import { ConversationCard } from "./ConversationCard";

export const FEED_REFRESH = {
  ...following("conversations", "attempts"),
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
    trpc.conversations.list.infiniteQueryOptions(
      { filters },
      { ...FEED_REFRESH, getNextPageParam: (page) => page.nextCursor },
    ),
  );
  return (
    <QueryView query={feed}>
      {({ pages }) => {
        const conversations = pages.flatMap((page) => page.conversations);
        if (conversations.length === 0) return empty;
        return (
          <Column>
            {conversations.map((conversation) => (
              <ConversationCard
                key={conversation.id}
                conversation={conversation}
              />
            ))}
            <ShowMore query={feed} variant="secondary" label="Show earlier" />
          </Column>
        );
      }}
    </QueryView>
  );
}
