import Feather from "@expo/vector-icons/Feather";

export type GlyphName = keyof typeof Feather.glyphMap;
export const Glyph = Feather;
