// A thin line icon from Feather. Always decorative: whatever holds it carries the name.
import type { ReactElement } from "react";
import { View } from "react-native";

import type { GlyphName } from "~/platform/Glyph";
import { Glyph } from "~/platform/Glyph";
import { palette } from "~/styles";

export type IconName = GlyphName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({
  name,
  size = 20,
  color = palette.text,
}: IconProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Glyph
        name={name}
        size={size}
        color={color}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
