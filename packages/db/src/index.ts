export { advanceCounter } from "./advance-counter";
export { isAnyOf, ofCampaign } from "./conditions";
export { errorCode, isOutage } from "./database-error";
export { giveWay } from "./embedded/give-way";
export { vacuumEmbedded } from "./embedded/vacuum";
export { inCampaign, type CampaignScope } from "./in-campaign";
export { arrayParameter, insertRows } from "./insert-rows";
export {
  insertVoters,
  reserveOrdinals,
  type InsertedVoter,
  type NewVoter,
} from "./insert-voters";
export {
  CAMPAIGN_ROLE,
  migrate,
  migrationHashes,
  withSchemaLock,
} from "./migrate";
export {
  openDatabase,
  type Database,
  type DatabaseLocation,
} from "./open-database";
export type { Queries } from "./queries";
export {
  clearForRestore,
  readAllRows,
  writeAllRows,
  type RowPage,
  DERIVED_TABLES,
} from "./copy-rows";
export { distributeTables } from "./distribute";
export { openCopy } from "./embedded/open-copy";
export { listTables, type TableFacts } from "./list-tables";
export { VOTER_COLUMNS } from "./voter-columns";
export { isDiskNearlyFull, usingDiskReserve } from "./embedded/disk-guard";
export {
  FLOOR_MB,
  freeMb,
  requireFreeMb,
  RESERVE_MB,
} from "./embedded/disk-space";
export { eraseRows } from "./erase-rows";
export {
  inPagesByBytes,
  keyAsText,
  mayBeLarge,
  ROWS_PER_PAGE,
  withLargeRows,
  type TextOrKey,
} from "./row-sizes";
export type { Signals } from "./signals";
