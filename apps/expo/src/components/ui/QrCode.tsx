// A QR code, black on white with the quiet border that scanners need.
import type { ReactElement } from "react";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { encode } from "uqr";

import { corner, palette } from "~/styles";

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
  const { modules, path } = useMemo(() => {
    const code = encode(value, { ecc: "M", border: 4 });
    const squares = code.data.flatMap((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : "")),
    );
    return { modules: code.size, path: squares.join("") };
  }, [value]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.paper, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Path d={path} fill={palette.onLight} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: corner.input, backgroundColor: palette.text },
});
