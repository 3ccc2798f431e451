// Every void, newest first, each with a way to undo it.
import type { ReactElement } from "react";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { describeResults } from "@field/rules/team/result-counts";

import {
  Badge,
  Button,
  Card,
  confirm,
  EmptyState,
  ListRow,
  QueryView,
  Screen,
  ShowMore,
} from "~/components/ui";
import type { RouterOutputs } from "~/lib/api";
import { trpc } from "~/lib/api";
import { formatDateTime } from "~/lib/format";
import { undoVoid } from "./void-actions";

type ListedVoid = RouterOutputs["voids"]["list"]["voids"][number];

const titleOf = (listed: ListedVoid): string =>
  `${listed.memberName}: ${describeResults(listed)}`;

function detailOf({
  about,
  since,
  createdByName,
  createdAt,
}: ListedVoid): string {
  const period = since
    ? `Since ${formatDateTime(since)}`
    : "Everything they logged";
  return `${about ? `About ${about}` : period}\nVoided by ${createdByName}, ${formatDateTime(createdAt)}`;
}

async function askToUndo(listed: ListedVoid): Promise<void> {
  const agreed = await confirm({
    title: "Undo this void?",
    message: `${titleOf(listed)}. What it took back counts again, unless another void covers it too.`,
    confirmLabel: "Undo void",
  });
  if (agreed) await undoVoid(listed.id);
}

export function VoidsScreen(): ReactElement {
  const query = useInfiniteQuery(
    trpc.voids.list.infiniteQueryOptions(
      {},
      { getNextPageParam: (page) => page.nextCursor },
    ),
  );
  return (
    <Screen
      back="/team"
      title="Voids"
      subtitle="Calls, doors and signatures that an admin took back."
      mainAction={{
        label: "Void a member's results",
        icon: "slash",
        onPress: () => router.push("/voids/new"),
      }}
    >
      <QueryView query={query}>
        {({ pages }) => {
          const voids = pages.flatMap((page) => page.voids);
          if (voids.length === 0)
            return (
              <EmptyState
                icon="slash"
                title="Nothing has been voided"
                message="If someone logs false results, void them here. Void a single one from its voter's page or its petition."
              />
            );
          return (
            <>
              <Card rows>
                {voids.map((listed, index) => (
                  <ListRow
                    key={listed.id}
                    testID="void"
                    title={titleOf(listed)}
                    subtitle={detailOf(listed)}
                    divider={index < voids.length - 1}
                    trailing={
                      listed.undoneAt ? (
                        <Badge label="Undone" />
                      ) : (
                        <Button
                          compact
                          variant="link"
                          label="Undo"
                          aria-label={`Undo ${titleOf(listed)}`}
                          onPress={() => askToUndo(listed)}
                        />
                      )
                    }
                  />
                ))}
              </Card>
              <ShowMore query={query} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
