/** How long the server remembers a `requestId`. */
export const RECEIPT_DAYS = 30;

/** "true" on the first reply when it is given to a repeat with other details. */
export const CHANGES_IGNORED_HEADER = "x-changes-ignored";
