// The map's stops as a list.
import type { ReactElement } from "react";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import type { MarkedStop } from "@field/rules/doors/door-status";
import { isSettled } from "@field/rules/doors/door-status";
import { addressCase } from "@field/rules/platform/name-case";
import { t } from "@field/rules/platform/translate";

import { ListRow, Text } from "~/components/ui";
import { LongList } from "~/platform/long-list";
import { space } from "~/styles";
import { stopSummary } from "./door-words";
import { StatusMark } from "./StatusMark";
import type { Walk } from "./use-walk";

const ROW_HEIGHT = 60;

interface StopRow {
  stop: MarkedStop;
  place?: number;
  heading?: string;
}

/** By street, each stop keeps its row. Otherwise the route leads, then the doors to try again, then those that are done. */
function rowsOf({ order, stops, route }: Walk): StopRow[] {
  if (order === "street")
    return stops.map((stop, position) => ({
      stop,
      heading: stop.side === stops[position - 1]?.side ? undefined : stop.side,
    }));
  const knocked = stops.filter(({ status }) => status !== "unknocked");
  return [
    ...route,
    ...knocked.filter(({ status }) => !isSettled(status)),
    ...knocked.filter(({ status }) => isSettled(status)),
  ].map((stop, position) => ({
    stop,
    place: position < route.length ? position + 1 : undefined,
  }));
}

export function StopList({
  walk,
  onOpen,
}: {
  walk: Walk;
  onOpen: (stopId: string) => void;
}): ReactElement {
  const rows = useMemo(() => rowsOf(walk), [walk]);
  return (
    <LongList
      data={rows}
      recycleItems
      estimatedItemSize={ROW_HEIGHT}
      maintainVisibleContentPosition={false}
      style={styles.list}
      keyExtractor={({ stop }) => stop.id}
      renderItem={({ item: { stop, place, heading } }) => (
        <View style={styles.row}>
          {heading && (
            <Text variant="smallStrong" tone="muted" style={styles.heading}>
              {heading.replace(
                /, ([^,]+)$/,
                (_, side: string) => `, ${t(side)}`,
              )}
            </Text>
          )}
          <ListRow
            divider
            leading={<StatusMark status={stop.status} place={place} />}
            title={addressCase(stop.address)}
            subtitle={stopSummary(stop)}
            onPress={() => onOpen(stop.id)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  heading: { paddingTop: space.md },
  row: { paddingHorizontal: space.md },
});
