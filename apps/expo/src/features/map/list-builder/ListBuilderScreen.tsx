import type { ReactElement } from "react";
import { useEffect } from "react";
import { skipToken, useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { EmptyState, QueryView, Screen } from "~/components/ui";
import { trpc } from "~/lib/api";
import { showLayer } from "./builder-store";
import { ListBuilder } from "./ListBuilder";
import { LoadingVoters } from "./LoadingVoters";
import { reopenList } from "./reopen-list";
import { useVisibleSelection } from "./use-visible-selection";

/** Loads `?listId=` into the builder, then drops it from the address so that a reload keeps later changes. */
function useReopenedList() {
  const { listId } = useLocalSearchParams<{ listId?: string }>();
  const list = useQuery(
    trpc.lists.get.queryOptions(listId ? { id: listId, limit: 0 } : skipToken),
  );
  useEffect(() => {
    if (!list.data) return;
    void reopenList(list.data).then(() =>
      router.setParams({ listId: undefined }),
    );
  }, [list.data]);
  return listId ? list : undefined;
}

function useLinkedLayer() {
  const { layerId } = useLocalSearchParams<{ layerId?: string }>();
  useEffect(() => {
    if (layerId) showLayer(layerId);
  }, [layerId]);
}

export function ListBuilderScreen(): ReactElement {
  useLinkedLayer();
  const reopening = useReopenedList();
  const layers = useQuery(trpc.layers.list.queryOptions());
  useVisibleSelection(
    layers.isSuccess && !layers.isFetching ? layers.data.layers : undefined,
  );
  const { bounds } = layers.data ?? {};
  if (layers.data && bounds && !reopening)
    return <ListBuilder campaign={{ ...layers.data, bounds }} />;

  return (
    <Screen title="Your map" emphasis="map">
      {layers.isPending ? (
        <LoadingVoters />
      ) : reopening ? (
        <QueryView query={reopening}>{() => null}</QueryView>
      ) : (
        <QueryView query={layers}>
          {() => (
            <EmptyState
              icon="map"
              title="No voters to map yet"
              message="Import your voter file, and its precincts will appear here, ready to tap."
              action={{
                label: "Import voters",
                onPress: () => router.navigate("/import"),
              }}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
