// Every turf on one map, shaded by the share of its doors that are knocked.
import type { ReactElement } from "react";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { boundsOf, joinBounds } from "@field/rules/platform/bounds";
import { MAP_THEMES } from "@field/rules/platform/map-themes";
import { counted, formatCount } from "@field/rules/platform/wording";
import type { TurfOutline, TurfSummary } from "@field/validators/doors/turfs";

import {
  Column,
  EmptyState,
  QueryView,
  Row,
  Screen,
  Select,
  Text,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { useLive } from "~/lib/use-live";
import type { AreaLook } from "~/platform/map";
import { FieldMap, useMapThemeName } from "~/platform/map";
import { space } from "~/styles";
import { useTurfs } from "./use-turfs";

const EVERY_LIST = "";

export function AllTurfsScreen(): ReactElement {
  const summaries = useTurfs();
  const shapes = useQuery(
    trpc.turfs.outlines.queryOptions(undefined, useLive("turfs")),
  );
  return (
    <Screen
      compact
      width="full"
      scroll={false}
      title="Map of turfs"
      back="/turfs"
    >
      <QueryView query={summaries}>
        {({ turfs }) => (
          <QueryView query={shapes}>
            {({ outlines }) =>
              outlines.length ? (
                <AllTurfs turfs={turfs} outlines={outlines} />
              ) : (
                <EmptyState
                  icon="map"
                  title="No turfs yet"
                  message="Each turf that you cut appears here with its progress."
                  action={{
                    label: "New turf",
                    onPress: () => router.replace("/turfs/new"),
                  }}
                />
              )
            }
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

function lookOf(
  { status, progress: { doors, doorsKnocked } }: TurfSummary,
  shades: readonly string[],
): AreaLook {
  if (status === "draft") return { caption: "Draft" };
  if (status === "complete")
    return { caption: "Complete", fill: shades.at(-1) };
  return {
    caption: `${formatCount(doorsKnocked)} of ${formatCount(doors)}`,
    fill: shades[Math.ceil((doorsKnocked / doors) * (shades.length - 2))],
  };
}

function AllTurfs({
  turfs,
  outlines,
}: {
  turfs: TurfSummary[];
  outlines: TurfOutline[];
}): ReactElement {
  const { shades } = MAP_THEMES[useMapThemeName()];
  const [listId, setListId] = useState(EVERY_LIST);
  const lists = useQuery(trpc.lists.list.queryOptions()).data?.lists;
  const listIds = [...new Set(turfs.map((turf) => turf.listId))];
  const { shown, areas, looks, bounds } = useMemo(() => {
    const polygons = new Map(outlines.map(({ id, polygon }) => [id, polygon]));
    const chosen = turfs.filter(
      (turf) =>
        polygons.has(turf.id) && [EVERY_LIST, turf.listId].includes(listId),
    );
    const drawn = chosen.map(({ id, name }) => ({
      id,
      label: name,
      geometry: polygons.get(id)!,
    }));
    return {
      shown: chosen,
      areas: drawn,
      looks: new Map(chosen.map((turf) => [turf.id, lookOf(turf, shades)])),
      bounds: joinBounds(drawn.map(({ geometry }) => boundsOf(geometry))),
    };
  }, [turfs, outlines, listId, shades]);
  const total = (figure: "doors" | "doorsKnocked") =>
    shown.reduce((sum, { progress }) => sum + progress[figure], 0);
  return (
    <>
      <Column style={styles.head}>
        {lists && listIds.length > 1 && (
          <Select
            label="List"
            value={listId}
            onChange={setListId}
            options={[
              { value: EVERY_LIST, label: "Every list" },
              ...listIds.map((value) => ({
                value,
                label:
                  lists.find(({ id }) => id === value)?.name ??
                  "A deleted list",
              })),
            ]}
          />
        )}
        <Text variant="small" tone="muted">
          {formatCount(total("doorsKnocked"))} of{" "}
          {counted(total("doors"), "door")} knocked in{" "}
          {counted(shown.length, "turf")}. Tap one to open it.
        </Text>
        <Row gap="xs" wrap>
          <Text variant="caption" tone="muted">
            Not started
          </Text>
          {shades.map((backgroundColor) => (
            <View
              key={backgroundColor}
              style={[styles.swatch, { backgroundColor }]}
            />
          ))}
          <Text variant="caption" tone="muted">
            Complete
          </Text>
        </Row>
      </Column>
      <FieldMap
        label="Map of turfs"
        bounds={bounds}
        areas={areas}
        areaLooks={looks}
        onTap={({ area }) => area && router.push(`/turfs/${area.id}`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 20, height: 10 },
  head: {
    maxWidth: 520,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: 12,
  },
});
