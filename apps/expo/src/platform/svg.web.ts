// A browser draws these itself, which keeps react-native-svg out of Join's download.
export const Svg = "svg";
export const Circle = "circle";
export const G = "g";
export const Path = "path";
export const Rect = "rect";
