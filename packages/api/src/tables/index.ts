export type { TableRow } from "./find-header";
export { readTable, type Table } from "./read-table";
export { unreadable } from "../parsing";
