// A canvas needs no library, where view-shot would bring html2canvas and copy the whole page for each picture.
import type { View, ViewStyle } from "react-native";

import type { Drawing } from "./drawing";

const SHARPNESS = 2;

/** Keeps a finger from scrolling the page, and a mouse from selecting its text. */
export const drawingSurface = {
  touchAction: "none",
  userSelect: "none",
  cursor: "crosshair",
} as unknown as ViewStyle;

export function drawingToPng(
  { path, width, height, strokeWidth }: Drawing,
  _view: View,
): Promise<string> {
  const canvas = document.createElement("canvas");
  canvas.width = width * SHARPNESS;
  canvas.height = height * SHARPNESS;
  const pen = canvas.getContext("2d")!;
  pen.scale(SHARPNESS, SHARPNESS);
  pen.fillStyle = "white";
  pen.fillRect(0, 0, width, height);
  pen.lineWidth = strokeWidth;
  pen.lineCap = "round";
  pen.lineJoin = "round";
  pen.stroke(new Path2D(path));
  return Promise.resolve(canvas.toDataURL("image/png"));
}
