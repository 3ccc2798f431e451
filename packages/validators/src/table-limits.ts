/** California has some 23 million voters, and a vendor's file some 800 columns. Free of zod, for the app. */
export const TABLE_LIMITS = {
  fileBytes: 8 * 2 ** 30,
  unzippedBytes: 60e9,
  /** A workbook is read whole, unlike text. */
  workbookBytes: 300e6,
  /** A vote history file has a row for each vote. */
  rows: 300e6,
  /** One after another. A spreadsheet can end in a million. */
  emptyRows: 2e6,
  columns: 2_000,
};
