// The Call time tab: the campaign's blocks, latest first.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import {
  Card,
  Column,
  EmptyState,
  ListRow,
  QueryView,
  Screen,
  Section,
  Text,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { formatDate } from "~/lib/format";
import { BlockProgress } from "./BlockProgress";
import { describeBlock } from "./describe-block";

export function CallTimeScreen(): ReactElement {
  const query = useQuery(trpc.callTime.list.queryOptions());
  return (
    <Screen
      title="Call time"
      emphasis="time"
      mainAction={{
        icon: "plus",
        label: "New call block",
        onPress: () => router.push("/call-time/new"),
      }}
    >
      {!!query.data?.due.length && (
        <Section label="Call-backs due">
          {query.data.due.map(({ donorId, name, blockId, callbackAt }) => (
            <ListRow
              key={donorId}
              icon="phone"
              title={name}
              subtitle={formatDate(callbackAt)}
              onPress={() =>
                router.push(`/call-time/${blockId}?donorId=${donorId}`)
              }
            />
          ))}
        </Section>
      )}
      <QueryView query={query}>
        {({ blocks }) =>
          blocks.length ? (
            blocks.map((block) => (
              <Card
                key={block.id}
                onPress={() => router.push(`/call-time/${block.id}`)}
              >
                <Column gap="none">
                  <Text variant="heading">{block.title}</Text>
                  <Text variant="small" tone="muted">
                    {describeBlock(block)}
                  </Text>
                </Column>
                <BlockProgress totals={block.totals} />
              </Card>
            ))
          ) : (
            <EmptyState
              icon="clock"
              title="No call blocks yet"
              message="Make one from a donor search or a saved list, then call its prospects one by one."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
