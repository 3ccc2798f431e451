// The Turfs tab: every turf, under the list that it was cut from.
import type { ReactElement } from "react";
import { router } from "expo-router";

import { Button, EmptyState, QueryView, Screen } from "~/components/ui";
import { ListTurfs } from "./ListTurfs";
import { useTurfs } from "./use-turfs";

export function TurfsScreen(): ReactElement {
  const query = useTurfs();
  return (
    <Screen
      width="wide"
      title="Canvass turfs"
      emphasis="turfs"
      actions={
        <Button
          compact
          variant="secondary"
          icon="map"
          label="Map"
          onPress={() => router.push("/turfs/map")}
        />
      }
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
