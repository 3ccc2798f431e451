// A white box to sign in with a finger or a mouse.
import type { ReactElement, Ref } from "react";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import type { GestureResponderEvent } from "react-native";

import { t } from "@field/rules/platform/translate";

import { Button, FieldFrame, Row, Text } from "~/components/ui";
import type { Drawing } from "~/platform/drawing";
import { drawingSurface } from "~/platform/drawing-to-png";
import { Path, Svg } from "~/platform/svg";
import { corner, palette } from "~/styles";

export const PAD: Omit<Drawing, "path"> = {
  width: 400,
  height: 180,
  strokeWidth: 2.5,
};

interface SignaturePadProps {
  /** SVG path data, in the pad's own units whatever its size on screen. */
  ink: string;
  error?: string;
  onInk: (added: string) => void;
  onClear: () => void;
  onTouching: (isTouching: boolean) => void;
  ref: Ref<View>;
}

export function SignaturePad({
  ink,
  error,
  onInk,
  onClear,
  onTouching,
  ref,
}: SignaturePadProps): ReactElement {
  const [scale, setScale] = useState(1);
  const pointOf = ({
    nativeEvent: { locationX, locationY },
  }: GestureResponderEvent) =>
    `${(locationX * scale).toFixed(1)} ${(locationY * scale).toFixed(1)}`;
  return (
    <FieldFrame label={t("Signature")} labelVariant="hidden" error={error}>
      <Row spread style={styles.heading}>
        <Text variant="smallStrong">{t("Sign in the box")}</Text>
        <Button
          compact
          variant="link"
          label={t("Clear")}
          aria-label={t("Clear the signature")}
          disabled={!ink}
          onPress={onClear}
        />
      </Row>
      <View
        role="img"
        aria-label={ink ? t("Signature box, signed") : t("Signature box")}
        style={[styles.pad, drawingSurface]}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setScale(PAD.width / layout.width)
        }
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          onTouching(true);
          // The short line makes a tap leave a dot.
          onInk(`M${pointOf(event)}l0.1 0`);
        }}
        onResponderMove={(event) => onInk(`L${pointOf(event)}`)}
        onResponderRelease={() => {
          onTouching(false);
          Keyboard.dismiss();
        }}
        onResponderTerminate={() => onTouching(false)}
      >
        <View ref={ref} collapsable={false} style={styles.paper}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${PAD.width} ${PAD.height}`}
          >
            <Path
              d={ink}
              fill="none"
              stroke={palette.onLight}
              strokeWidth={PAD.strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
        <View style={styles.line} />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -10, marginBottom: -6 },
  pad: {
    aspectRatio: PAD.width / PAD.height,
    overflow: "hidden",
    borderRadius: corner.input,
  },
  paper: {
    position: "absolute",
    inset: 0,
    pointerEvents: "none",
    backgroundColor: palette.text,
  },
  line: {
    position: "absolute",
    left: "6%",
    right: "6%",
    bottom: "22%",
    height: 1,
    pointerEvents: "none",
    backgroundColor: palette.muted,
  },
});
