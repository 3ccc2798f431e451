// Chooses the list that turfs are cut from, then opens the editor on it.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { counted } from "@field/rules/platform/wording";

import { Card, EmptyState, ListRow, QueryView, Screen } from "~/components/ui";
import { trpc } from "~/lib/api";
import { TurfEditor } from "./TurfEditor";

const HEADER = { title: "New turf", emphasis: "turf", back: "/turfs" } as const;

export function NewTurfScreen(): ReactElement {
  const { listId } = useLocalSearchParams<{ listId?: string }>();
  return listId ? <ChosenList key={listId} listId={listId} /> : <ListChoice />;
}

function ChosenList({ listId }: { listId: string }): ReactElement {
  const coverage = useQuery(trpc.turfs.coverage.queryOptions({ listId }));
  if (coverage.data)
    return <TurfEditor listId={listId} coverage={coverage.data} />;
  return (
    <Screen {...HEADER}>
      <QueryView query={coverage}>{() => null}</QueryView>
    </Screen>
  );
}

function ListChoice(): ReactElement {
  const query = useQuery(trpc.lists.list.queryOptions());
  return (
    <Screen {...HEADER} subtitle="Whose doors will you knock?">
      <QueryView query={query}>
        {({ lists }) =>
          lists.length === 0 ? (
            <EmptyState
              icon="list"
              title="First, make a list"
              message="Turfs are cut from a saved list of voters."
              action={{
                label: "Make a list",
                onPress: () => router.dismissTo("/map"),
              }}
            />
          ) : (
            <Card rows>
              {lists.map(({ id, name, count }, position) => (
                <ListRow
                  key={id}
                  divider={position < lists.length - 1}
                  title={name}
                  subtitle={counted(count, "voter")}
                  onPress={() => router.setParams({ listId: id })}
                />
              ))}
            </Card>
          )
        }
      </QueryView>
    </Screen>
  );
}
