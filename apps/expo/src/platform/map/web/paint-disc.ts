import type { Spot } from "./spot-finder";

export function paintDisc(
  brush: CanvasRenderingContext2D,
  { x, y, scale }: Spot,
  radius: number,
  color: string,
): void {
  brush.fillStyle = color;
  brush.beginPath();
  brush.arc(x, y, radius * scale, 0, 2 * Math.PI);
  brush.fill();
}
