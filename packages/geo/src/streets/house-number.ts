export interface HouseNumber {
  /** The grid letters of "N64W23760". Numbers compare only within one series. */
  series: string;
  value: number;
}

/**
 * The readings of a house number, likeliest first. "89-01" is a Queens number, read as 89,001
 * in a series of its own; elsewhere "121-123" is one building at 121.
 */
export function readHouseNumber(text: string): HouseNumber[] {
  const [, series, digits, suffix] =
    /^(.*[A-Z](?=\d)|)(\d+)(?:-(\d+))?/.exec(text) ?? [];
  if (series === undefined) return [];
  const plain = { series, value: Number(digits) };
  return suffix
    ? [
        { series: `${series}-`, value: plain.value * 1000 + Number(suffix) },
        plain,
      ]
    : [plain];
}
