// The Turfs tab: every turf, under the list that it was cut from.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { EmptyState, QueryView, Screen } from "~/components/ui";
import { trpc } from "~/lib/api";
import { useLive } from "~/lib/use-live";
import { ListTurfs } from "./ListTurfs";

export function TurfsScreen(): ReactElement {
  const query = useQuery(
    trpc.turfs.list.queryOptions(
      undefined,
      useLive("turfs", "attempts", "voters", "members"),
    ),
  );
  return (
    <Screen
      width="wide"
      title="Canvass turfs"
      emphasis="turfs"
      mainAction={{
        icon: "plus",
        label: "New turf",
        onPress: () => router.push("/turfs/new"),
      }}
    >
      <QueryView query={query}>
        {({ turfs }) =>
          turfs.length === 0 ? (
            <EmptyState
              icon="map"
              title="No turfs yet"
              message="Cut a saved list into walkable turfs, then send each to a volunteer's phone."
            />
          ) : (
            [...new Set(turfs.map(({ listId }) => listId))].map((listId) => (
              <ListTurfs
                key={listId}
                listId={listId}
                turfs={turfs.filter((turf) => turf.listId === listId)}
              />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
