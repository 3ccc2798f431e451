// A QR code, black on white with the quiet border that scanners need.
import type { ReactElement } from "react";
import { lazy, Suspense } from "react";
import { StyleSheet, View } from "react-native";

import { corner, palette } from "~/styles";

// Only organizers need the encoder.
const QrSquares = lazy(() => import("./QrSquares"));

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

export function QrCode({
  value,
  label,
  size = 200,
}: QrCodeProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.paper, { width: size, height: size }]}
    >
      <Suspense>
        <QrSquares value={value} size={size} />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: corner.input, backgroundColor: palette.text },
});
