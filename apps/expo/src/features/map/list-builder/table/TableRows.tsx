import type { ReactElement, ReactNode } from "react";
import {
  Animated,
  PixelRatio,
  Pressable,
  StyleSheet,
  View,
} from "react-native";

import type {
  AreaColumn,
  AreaRow,
  AreaSort,
} from "@field/rules/map/area-table";
import { AREA_COLUMNS, figureText } from "@field/rules/map/area-table";

import { Icon, Text, Touchable } from "~/components/ui";
import { palette, space, TOUCH_SIZE } from "~/styles";
import { changeView } from "../builder-store";

const TITLES = { label: "Area", ...AREA_COLUMNS };

/** The least width, which fits the heading and its arrow. Spare room is shared in proportion. */
function widthOf(column: AreaSort["by"]): number {
  const width =
    column === "label" ? 120 : Math.max(60, 22 + 6.5 * TITLES[column].length);
  return width * PixelRatio.getFontScale();
}

export function tableWidth(columns: AreaColumn[]): number {
  return columns.reduce((sum, each) => sum + widthOf(each), widthOf("label"));
}

const sized = (column: AreaSort["by"]) => ({
  width: widthOf(column),
  flexGrow: widthOf(column),
});

interface Layout {
  columns: AreaColumn[];
  /** How far the table is scrolled sideways. The names move with it, and so stay in view. */
  scrolled: Animated.Value;
}

interface NameCellProps extends Pick<Layout, "scrolled"> {
  role: "columnheader" | "rowheader";
  checked?: boolean;
  children: ReactNode;
}

function NameCell({ scrolled, checked, ...cell }: NameCellProps) {
  return (
    <Animated.View
      {...cell}
      style={[
        styles.name,
        sized("label"),
        checked && styles.checked,
        { transform: [{ translateX: scrolled }] },
      ]}
    />
  );
}

function SortButton({ by, sort }: { by: AreaSort["by"]; sort: AreaSort }) {
  const isSorted = sort.by === by;
  const descending = isSorted ? !sort.descending : by !== "label";
  const order = sort.descending ? "descending" : "ascending";
  return (
    <Touchable
      aria-label={`Sort by ${TITLES[by]}${isSorted ? `, now ${order}` : ""}`}
      onPress={() => changeView({ sort: { by, descending } })}
      style={[styles.target, by !== "label" && styles.heading]}
    >
      {isSorted && (
        <Icon name={sort.descending ? "arrow-down" : "arrow-up"} size={12} />
      )}
      <Text variant="caption" tone={isSorted ? "default" : "muted"}>
        {TITLES[by]}
      </Text>
    </Touchable>
  );
}

export function HeaderRow({
  columns,
  scrolled,
  sort,
}: Layout & { sort: AreaSort }): ReactElement {
  return (
    <View role="row" style={styles.row}>
      <NameCell role="columnheader" scrolled={scrolled}>
        <SortButton by="label" sort={sort} />
      </NameCell>
      {columns.map((column) => (
        <View key={column} role="columnheader" style={sized(column)}>
          <SortButton by={column} sort={sort} />
        </View>
      ))}
    </View>
  );
}

interface FiguresRowProps extends Layout {
  row: AreaRow & { name: string };
  checked: boolean;
  onToggle: () => void;
}

export function FiguresRow({
  columns,
  scrolled,
  row,
  checked,
  onToggle,
}: FiguresRowProps): ReactElement {
  return (
    <Pressable
      role="row"
      accessible={false}
      tabIndex={-1}
      onPress={onToggle}
      style={[styles.row, checked && styles.checked]}
    >
      <NameCell role="rowheader" scrolled={scrolled} checked={checked}>
        <Touchable
          role="checkbox"
          aria-checked={checked}
          onPress={onToggle}
          style={styles.target}
        >
          <Icon
            name={checked ? "check-square" : "square"}
            size={18}
            color={checked ? palette.text : palette.muted}
          />
          <Text variant="smallStrong" style={styles.label}>
            {row.name}
          </Text>
        </Touchable>
      </NameCell>
      {columns.map((column) => (
        <View key={column} role="cell" style={[styles.cell, sized(column)]}>
          <Text
            variant="small"
            tone={column === "gap" && row.gap! <= 0 ? "good" : "default"}
            style={styles.figure}
          >
            {figureText(row, column)}
          </Text>
        </View>
      ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  checked: { backgroundColor: palette.card },
  name: { zIndex: 1, backgroundColor: palette.page },
  target: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
  heading: { justifyContent: "flex-end", gap: 2, paddingLeft: 0 },
  label: { flexShrink: 1 },
  cell: { justifyContent: "center", paddingRight: space.xs },
  figure: { textAlign: "right", fontVariant: ["tabular-nums"] },
});
