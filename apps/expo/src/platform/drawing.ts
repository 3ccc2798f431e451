/** Black ink on white paper. */
export interface Drawing {
  /** SVG path data, in the units of `width` and `height`. */
  path: string;
  width: number;
  height: number;
  strokeWidth: number;
}
