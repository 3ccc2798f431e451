import type { ReactElement } from "react";
import { useState } from "react";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import type { VoterSearch } from "@field/validators/map/search";

import {
  Banner,
  Column,
  QueryView,
  Row,
  SearchField,
  Text,
} from "~/components/ui";
import { errorMessage, trpc } from "~/lib/api";
import { useSettled } from "~/lib/use-settled";
import { LongList } from "~/platform/long-list";
import { BY_NAME, SortButton } from "./SortButton";
import { VoterRow } from "./VoterRow";

interface VoterListProps {
  search: Partial<Pick<VoterSearch, "filters" | "ordinals" | "problem">>;
  onOpen?: () => void;
}

const ROW_HEIGHT = 60;

/** Any number of voters, searchable and sortable, a page at a time. It fills its parent's height. */
export function VoterList({ search, onOpen }: VoterListProps): ReactElement {
  const [typed, setTyped] = useState("");
  const [order, setOrder] = useState(BY_NAME);
  const text = useSettled(typed.trim());
  const input = {
    ...search,
    text,
    sort: order.sort,
    descending: order.descending,
  };
  const pages = useInfiniteQuery(
    trpc.voters.search.infiniteQueryOptions(input, {
      getNextPageParam: (page) => page.nextCursor,
      placeholderData: keepPreviousData,
    }),
  );
  const loadMore = () => void pages.fetchNextPage({ cancelRefetch: false });

  return (
    <Column fill gap="sm">
      <Row>
        <Column fill>
          <SearchField
            label="Name, address or phone"
            value={typed}
            maxLength={200}
            onChangeText={setTyped}
          />
        </Column>
        <SortButton order={order} onChange={setOrder} />
      </Row>
      <QueryView query={pages}>
        {(data) => (
          <LongList
            // A new question starts again from the top.
            key={JSON.stringify(input)}
            data={data.pages.flatMap((page) => page.voters)}
            recycleItems
            estimatedItemSize={ROW_HEIGHT}
            keyboardShouldPersistTaps="handled"
            style={{ flex: 1 }}
            keyExtractor={(voter) => voter.id}
            renderItem={({ item }) => <VoterRow voter={item} onOpen={onOpen} />}
            onEndReached={() => pages.hasNextPage && loadMore()}
            ListEmptyComponent={
              <Text tone="muted">
                {text
                  ? `Nobody here matches “${text}”.`
                  : "There are no voters here."}
              </Text>
            }
          />
        )}
      </QueryView>
      {pages.isFetchNextPageError && (
        <Banner
          tone="error"
          message={errorMessage(pages.error)}
          action={{ label: "Try again", onPress: loadMore }}
        />
      )}
    </Column>
  );
}
