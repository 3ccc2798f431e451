// A short table that scrolls sideways within itself when its columns need the room.
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { formatCount } from "~/lib/format";
import { palette, space } from "~/styles";
import { Text } from "./Text";

export interface TableColumn<Item> {
  title: string;
  cell: (item: Item) => ReactNode;
  /** The least width; spare room is shared in proportion. */
  width?: number;
  numeric?: boolean;
}

interface DataTableProps<Item> {
  /** The table's name for screen readers. */
  label: string;
  columns: readonly TableColumn<Item>[];
  rows: readonly Item[];
  rowKey: (item: Item, index: number) => string | number;
}

function cellStyle({
  width = 110,
  numeric,
}: {
  width?: number;
  numeric?: boolean;
}) {
  return [styles.cell, { width, flexGrow: width }, numeric && styles.numeric];
}

function cellContent(value: ReactNode): ReactNode {
  if (typeof value === "number")
    return <Text variant="small">{formatCount(value)}</Text>;
  return typeof value === "string" ? (
    <Text variant="small">{value}</Text>
  ) : (
    value
  );
}

export function DataTable<Item>({
  label,
  columns,
  rows,
  rowKey,
}: DataTableProps<Item>): ReactElement {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.scroller}
      contentContainerStyle={styles.grow}
    >
      <View role="table" aria-label={label} style={styles.grow}>
        <View role="row" style={styles.row}>
          {columns.map((column, place) => (
            <View key={place} role="columnheader" style={cellStyle(column)}>
              <Text variant="caption" tone="muted">
                {column.title}
              </Text>
            </View>
          ))}
        </View>
        {rows.map((item, index) => (
          <View
            key={rowKey(item, index)}
            role="row"
            style={[styles.row, styles.ruled]}
          >
            {columns.map((column, place) => (
              <View key={place} role="cell" style={cellStyle(column)}>
                {cellContent(column.cell(item))}
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  grow: { flexGrow: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  ruled: { borderTopWidth: 1, borderColor: palette.line },
  cell: { paddingVertical: 10, paddingRight: space.sm },
  numeric: { alignItems: "flex-end" },
});
