import type { ReactElement, ReactNode } from "react";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import {
  BackButton,
  Column,
  IconButton,
  Row,
  useIsWide,
} from "~/components/ui";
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
  const isOpen = room.isFolded && wasOpened && !drawingBar;
  const back = !isWide && <BackButton fallback="/lists" />;

  return (
    <>
      {isOpen && (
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
          <Row spread style={styles.passThrough}>
            {back}
            {!drawingBar && (
              <IconButton
                icon={isOpen ? "x" : "sliders"}
                label={isOpen ? "Hide map tools" : "Show map tools"}
                onPress={() => setOpened(!isOpen)}
              />
            )}
          </Row>
        ) : (
          <View
            style={[styles.passThrough, styles.rows]}
            onLayout={room.measureTop}
          >
            <Row spread wrap={isWide} style={styles.passThrough}>
              {back}
              {layerSwitch}
              {isWide && legend}
            </Row>
            {!isWide && legend}
          </View>
        )}
        {(!room.isFolded || props.isNoticeUrgent) && notice}
      </Column>
      <Column
        gap="sm"
        style={[styles.overlay, { bottom: room.insets.bottom + CREDIT_ROOM }]}
      >
        {!isOpen && props.preview}
        {drawingBar}
        {!drawingBar && !room.isFolded && (
          <View style={styles.besideRecenter} onLayout={room.measureToolbar}>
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
  besideRecenter: {
    maxWidth: "100%",
    paddingRight: TOUCH_SIZE + space.sm,
    pointerEvents: "box-none",
  },
  unfolded: {
    position: "absolute",
    inset: 0,
    paddingTop: TOUCH_SIZE + EDGE + space.sm,
    backgroundColor: palette.card,
  },
  stack: { gap: space.sm, paddingHorizontal: EDGE, paddingBottom: space.lg },
});
