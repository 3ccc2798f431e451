// The map's stops as a list: the route in order, then the doors to try again, then those that are done.
import type { ReactElement } from "react";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { isSettled } from "@field/rules/doors/door-status";
import { addressCase } from "@field/rules/platform/name-case";

import { ListRow } from "~/components/ui";
import { LongList } from "~/platform/long-list";
import { space } from "~/styles";
import { stopSummary } from "./door-words";
import { StatusMark } from "./StatusMark";
import type { Walk } from "./use-walk";

const ROW_HEIGHT = 60;

export function StopList({
  walk,
  onOpen,
}: {
  walk: Walk;
  onOpen: (stopId: string) => void;
}): ReactElement {
  const rows = useMemo(() => {
    const knocked = walk.stops.filter(({ status }) => status !== "unknocked");
    return [
      ...walk.route,
      ...knocked.filter(({ status }) => !isSettled(status)),
      ...knocked.filter(({ status }) => isSettled(status)),
    ].map((stop, position) => ({
      stop,
      place: position < walk.route.length ? position + 1 : undefined,
    }));
  }, [walk]);
  return (
    <LongList
      data={rows}
      recycleItems
      estimatedItemSize={ROW_HEIGHT}
      maintainVisibleContentPosition={false}
      style={styles.list}
      keyExtractor={({ stop }) => stop.id}
      renderItem={({ item: { stop, place } }) => (
        <View style={styles.row}>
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
  row: { paddingHorizontal: space.md },
});
