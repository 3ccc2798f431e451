import type { ReactElement, ReactNode } from "react";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Column, IconButton, Row, useIsWide } from "~/components/ui";
import { CREDIT_ROOM } from "~/platform/map";
import { palette, space, TOUCH_SIZE } from "~/styles";
import type { ControlRoom } from "./use-control-room";

interface MapControlsProps {
  room: ControlRoom;
  layerSwitch: ReactNode;
  legend: ReactNode;
  notice: ReactNode;
  /** The notice stays in view when the rest is folded away. */
  isNoticeUrgent: boolean;
  preview: ReactNode;
  toolbar: ReactNode;
  /** Takes the toolbar's place, and is never folded away. */
  drawingBar: ReactNode;
}

/** Arranges what floats over the map, or folds it behind one button where it would cover the map. */
export function MapControls(props: MapControlsProps): ReactElement {
  const { room, layerSwitch, legend, notice, toolbar, drawingBar } = props;
  const isWide = useIsWide();
  const [wasOpened, setOpened] = useState(false);
  const isOpen = room.isTight && wasOpened && !drawingBar;
  const isDroppedDown = isOpen && !room.isFolded;
  const foldButton = room.isTight && !drawingBar && (
    <IconButton
      icon={isOpen ? "x" : "sliders"}
      label={isOpen ? "Hide map tools" : "Show map tools"}
      onPress={() => setOpened(!isOpen)}
    />
  );

  return (
    <>
      {isOpen && room.isFolded && (
        <View style={styles.unfolded}>
          <ScrollView contentContainerStyle={styles.stack}>
            {toolbar}
            {layerSwitch}
            {legend}
            {!props.isNoticeUrgent && notice}
          </ScrollView>
        </View>
      )}
      <Column gap="sm" style={[styles.overlay, styles.top]}>
        {room.isFolded ? (
          foldButton
        ) : (
          <View
            style={[styles.passThrough, styles.rows]}
            onLayout={room.measureTop}
          >
            <Row spread wrap={isWide} style={styles.passThrough}>
              {room.isTight ? (
                <View style={styles.beside}>{legend}</View>
              ) : (
                layerSwitch
              )}
              {foldButton}
              {isWide && legend}
            </Row>
            {!isWide && !room.isTight && legend}
          </View>
        )}
        {isDroppedDown && <Row style={styles.passThrough}>{layerSwitch}</Row>}
        {(!room.isTight || isDroppedDown || props.isNoticeUrgent) && notice}
      </Column>
      <Column
        gap="sm"
        style={[styles.overlay, { bottom: room.insets.bottom + CREDIT_ROOM }]}
      >
        {!isOpen && props.preview}
        {drawingBar}
        {!drawingBar && !room.isFolded && (
          <View
            style={[
              styles.toolbar,
              !room.insets.buttons && styles.besideRecenter,
            ]}
            onLayout={room.measureToolbar}
          >
            {toolbar}
          </View>
        )}
      </Column>
    </>
  );
}

const EDGE = 12;

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    left: EDGE,
    right: EDGE,
    alignItems: "flex-start",
    pointerEvents: "box-none",
  },
  top: { top: EDGE },
  passThrough: { alignSelf: "stretch", pointerEvents: "box-none" },
  rows: { gap: space.sm, alignItems: "flex-start" },
  toolbar: { maxWidth: "100%", pointerEvents: "box-none" },
  besideRecenter: { paddingRight: TOUCH_SIZE + space.sm },
  beside: { flex: 1, alignItems: "flex-start", pointerEvents: "box-none" },
  unfolded: {
    position: "absolute",
    inset: 0,
    paddingTop: TOUCH_SIZE + EDGE + space.sm,
    backgroundColor: palette.card,
  },
  stack: { gap: space.sm, paddingHorizontal: EDGE, paddingBottom: space.lg },
});
