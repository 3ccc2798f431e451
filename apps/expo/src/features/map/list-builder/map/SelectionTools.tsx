import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { selectionSize } from "@field/rules/map/map-selection";
import { MAP_LIMITS } from "@field/validators/map/map-options";

import type { IconName } from "~/components/ui";
import { Icon, Text, Touchable } from "~/components/ui";
import { MapPanel } from "~/platform/map";
import { TOUCH_SIZE } from "~/styles";
import { select, useBuilder } from "../builder-store";

interface SelectionToolsProps {
  onFind: () => void;
  onDraw: () => void;
  onSelectInView: () => void;
}

interface Tool {
  word: string;
  name: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
}

export function SelectionTools({
  onFind,
  onDraw,
  onSelectInView,
}: SelectionToolsProps): ReactElement {
  const { past, present, future } = useBuilder((state) => state.history);
  const tools: Tool[] = [
    { word: "Find", name: "Find an area", icon: "search", onPress: onFind },
    {
      word: "Draw",
      name: "Draw a shape",
      icon: "edit-2",
      onPress: onDraw,
      disabled: present.shapes.length >= MAP_LIMITS.drawnShapes,
    },
    {
      word: "All",
      name: "Select all in view",
      icon: "grid",
      onPress: onSelectInView,
    },
    {
      word: "Undo",
      name: "Undo",
      icon: "corner-up-left",
      onPress: () => select({ type: "undo" }),
      disabled: past.length === 0,
    },
    {
      word: "Redo",
      name: "Redo",
      icon: "corner-up-right",
      onPress: () => select({ type: "redo" }),
      disabled: future.length === 0,
    },
    {
      word: "Clear",
      name: "Clear selection",
      icon: "x",
      onPress: () => select({ type: "clear" }),
      disabled: selectionSize(present) === 0,
    },
  ];
  return (
    <MapPanel role="toolbar" aria-label="Selection" style={styles.bar}>
      {tools.map(({ word, name, icon, ...press }) => (
        <Touchable key={word} aria-label={name} {...press}>
          <View style={styles.tool}>
            <Icon name={icon} size={17} />
            <Text variant="caption">{word}</Text>
          </View>
        </Touchable>
      ))}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: 4,
    paddingVertical: 2,
  },
  tool: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 4,
  },
});
