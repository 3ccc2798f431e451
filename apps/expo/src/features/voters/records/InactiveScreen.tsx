import type { ReactElement } from "react";
import { useState } from "react";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import {
  Column,
  QueryView,
  Row,
  Screen,
  SearchField,
  ShowMore,
  Text,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { useSettled } from "~/lib/use-settled";
import { RestoreButton } from "./RestoreButton";
import { VoterRow } from "./VoterRow";

export function InactiveScreen(): ReactElement {
  const [typed, setTyped] = useState("");
  const text = useSettled(typed.trim());
  const query = useInfiniteQuery(
    trpc.voters.inactive.infiniteQueryOptions(
      { text },
      {
        getNextPageParam: (page) => page.nextCursor,
        placeholderData: keepPreviousData,
      },
    ),
  );
  return (
    <Screen
      title="Inactive voters"
      emphasis="Inactive"
      subtitle="They are left out of counts, lists, calls and doors."
      back="/lists"
    >
      <SearchField
        label="Name, address, phone or ID"
        value={typed}
        maxLength={200}
        onChangeText={setTyped}
      />
      <QueryView query={query}>
        {({ pages }) => (
          <Column gap="none">
            {pages
              .flatMap(({ voters }) => voters)
              .map((voter) => (
                <Row key={voter.id} gap="md">
                  <Column fill>
                    <VoterRow voter={voter} />
                  </Column>
                  <RestoreButton voter={voter} />
                </Row>
              ))}
            {pages[0]?.voters.length === 0 && (
              <Text tone="muted">
                {text
                  ? `No inactive voter matches “${text}”.`
                  : "Every voter is active."}
              </Text>
            )}
            <ShowMore query={query} />
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}
