import type { ReactElement } from "react";
import { useInfiniteQuery } from "@tanstack/react-query";

import type { Voter } from "@field/validators/voters/voters";

import {
  Button,
  Card,
  Column,
  EmptyState,
  QueryView,
  Screen,
  SectionLabel,
  ShowMore,
  toastError,
} from "~/components/ui";
import { api, trpc } from "~/lib/api";
import { VoterPair } from "./VoterPair";

export function DuplicatesScreen(): ReactElement {
  const query = useInfiniteQuery(
    trpc.voters.duplicates.infiniteQueryOptions(
      {},
      { getNextPageParam: (page) => page.nextCursor },
    ),
  );
  const tellApart = async ([one, other]: Voter[]) => {
    await api.voters.tellApart.mutate({ id: one!.id, otherId: other!.id });
    await query.refetch();
  };
  const pairs = query.data?.pages.flatMap((page) => page.pairs) ?? [];
  return (
    <Screen
      title="Likely duplicates"
      emphasis="duplicates"
      subtitle="Choose the record to keep. It gets both histories."
      back="/lists"
    >
      <QueryView query={query}>
        {() => (
          <Column>
            {pairs.map(({ reason, voters }) => (
              <Card key={voters.map(({ id }) => id).join()}>
                <SectionLabel>{reason}</SectionLabel>
                <VoterPair voters={voters} />
                <Button
                  label="They are two people"
                  variant="link"
                  compact
                  onPress={() => tellApart(voters).catch(toastError)}
                />
              </Card>
            ))}
            {pairs.length === 0 && !query.hasNextPage && (
              <EmptyState
                icon="users"
                title="No likely duplicates"
                message="To merge two that are not listed, open either voter and choose Merge."
              />
            )}
            <ShowMore query={query} />
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}
