/** California has some 23 million voters, and a vendor's file some 800 columns. Free of zod, for the app. */
export const TABLE_LIMITS = {
  fileBytes: 8 * 2 ** 30,
  unzippedBytes: 60e9,
  /** Times its own size that a large zip may unzip to. A padded voter file is nearer 30. */
  zipRatio: 300,
  /** Texas has 254 counties. */
  zipMembers: 2_000,
  /** A workbook is read whole, unlike text. */
  workbookBytes: 300e6,
  /** Twice what Excel allows. */
  workbookRows: 2e6,
  /** Counting the empty ones above and to the left of any that is filled. */
  workbookCells: 30e6,
  /** A vote history file has a row for each vote. */
  rows: 300e6,
  /** Beyond two for each filled row. A spreadsheet can end in a million. */
  emptyRows: 2e6,
  columns: 2_000,
  /** The widest vendor file has about a twentieth of this in a row. */
  rowLength: 128 * 1024,
  /** A longer cell is cut short. No field holds nearly as much. */
  cellLength: 10_000,
};
