import type { View, ViewStyle } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { Drawing } from "./drawing";

export const drawingSurface: ViewStyle = {};

/** A picture of the view that shows the drawing, as a PNG data URL. */
export async function drawingToPng(
  { width, height }: Drawing,
  view: View,
): Promise<string> {
  const base64 = await captureRef(view, {
    format: "png",
    result: "base64",
    width,
    height,
  });
  // iOS may break base64 into lines.
  return `data:image/png;base64,${base64.replace(/\s/g, "")}`;
}
