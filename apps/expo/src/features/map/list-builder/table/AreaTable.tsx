import type { ReactElement } from "react";
import { useEffect, useMemo, useRef, useState } from "react";
import { Animated, Platform, View } from "react-native";
import type { LegendListRef } from "@legendapp/list/react-native";

import type { AreaColumn, AreaRow } from "@field/rules/map/area-table";

import { LongList } from "~/platform/long-list";
import { TOUCH_SIZE } from "~/styles";
import { select, useBuilder } from "../builder-store";
import { FiguresRow, HeaderRow, tableWidth } from "./TableRows";

interface AreaTableProps {
  columns: AreaColumn[];
  rows: (AreaRow & { name: string })[];
  onSelect: (areaId: string) => void;
}

/** Any number of areas with their figures. A row and its shape on the map select each other. */
export function AreaTable({
  columns,
  rows,
  onSelect,
}: AreaTableProps): ReactElement {
  const sort = useBuilder((state) => state.sort);
  const { areaIds } = useBuilder((state) => state.history.present);
  const selected = useMemo(() => new Set(areaIds), [areaIds]);
  const [scrolled] = useState(() => new Animated.Value(0));
  const list = useRef<LegendListRef>(null);
  const ticked = useRef<string>(undefined);

  // An area that was tapped on the map brings its row into view.
  useEffect(
    () =>
      useBuilder.subscribe(({ history }, before) => {
        const { areaIds } = history.present;
        if (areaIds.length !== before.history.present.areaIds.length + 1)
          return;
        const index = rows.findIndex(({ id }) => id === areaIds.at(-1));
        if (index >= 0 && ticked.current !== areaIds.at(-1))
          void list.current?.scrollToIndex({
            index,
            viewPosition: 0.5,
            animated: false,
          });
        ticked.current = undefined;
      }),
    [rows],
  );
  const toggle = (areaId: string) => {
    const isNew = !selected.has(areaId);
    ticked.current = isNew ? areaId : undefined;
    select({ type: "toggle", areaId });
    if (isNew) onSelect(areaId);
  };

  return (
    <Animated.ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      onScroll={Animated.event(
        [{ nativeEvent: { contentOffset: { x: scrolled } } }],
        { useNativeDriver: Platform.OS !== "web" },
      )}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View
        role="table"
        aria-label="Areas"
        style={{ width: tableWidth(columns), flexGrow: 1 }}
      >
        <HeaderRow columns={columns} scrolled={scrolled} sort={sort} />
        <LongList
          ref={list}
          // A new order starts again from the top.
          key={JSON.stringify(sort)}
          data={rows}
          extraData={selected}
          recycleItems={false}
          estimatedItemSize={TOUCH_SIZE + 1}
          keyboardShouldPersistTaps="handled"
          style={{ flex: 1 }}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <FiguresRow
              columns={columns}
              scrolled={scrolled}
              row={item}
              checked={selected.has(item.id)}
              onToggle={() => toggle(item.id)}
            />
          )}
        />
      </View>
    </Animated.ScrollView>
  );
}
