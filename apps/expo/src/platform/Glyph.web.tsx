// Feather from its font directly, which keeps the icon set's own font loader out of Join's download.
import type { ReactElement } from "react";
import type { TextStyle } from "react-native";
import { Text } from "react-native";
import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json";

export type GlyphName = keyof typeof glyphs;

interface GlyphProps {
  name: GlyphName;
  size: number;
  color: string;
  style: TextStyle;
}

export function Glyph({ name, size, color, style }: GlyphProps): ReactElement {
  return (
    <Text
      selectable={false}
      style={[{ fontFamily: "Feather", fontSize: size, color }, style]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
