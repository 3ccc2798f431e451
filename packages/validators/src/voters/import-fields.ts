// Free of zod, so that the app can use these without loading it.

/** A file with any of these columns is a ballot file. */
const BALLOT_FIELD_LABELS = {
  ballotStatus: "Ballot status",
  ballotRequested: "Ballot requested",
  ballotRequestStatus: "Status of the request",
  ballotSent: "Ballot sent",
  ballotReturned: "Ballot returned",
  ballotCast: "Voted early",
  ballotProblem: "Ballot rejected",
  ballotCanceled: "Ballot canceled",
} as const;
export type BallotField = keyof typeof BALLOT_FIELD_LABELS;
export const BALLOT_FIELDS = Object.keys(BALLOT_FIELD_LABELS) as BallotField[];

/** What a column of a voter file can be, with its name on the mapping screen. */
export const IMPORT_FIELD_LABELS = {
  externalId: "Voter ID",
  stateId: "State ID",
  countyId: "County ID",
  vanId: "VANID",
  vendorId: "Vendor ID",
  firstName: "First name",
  lastName: "Last name",
  suffix: "Suffix",
  fullName: "Full name",
  address: "Home address",
  unit: "Unit",
  city: "City",
  state: "State",
  zip: "ZIP",
  lat: "Latitude",
  lng: "Longitude",
  dob: "Date or year of birth",
  age: "Age",
  gender: "Gender",
  party: "Party",
  language: "Language",
  phone: "Phones",
  precinct: "Precinct",
  county: "County or town of the precinct",
  district: "District",
  supportScore: "Support score",
  voteHistoryCount: "Number of votes cast",
  alreadyVoted: "Already voted",
  status: "Registration status",
  deceased: "Deceased",
  protected: "Protected record",
  electionList: "List of elections voted in",
  electionDate: "Election date",
  electionType: "Election type",
  voteMethod: "How they voted",
  ...BALLOT_FIELD_LABELS,
} as const;

export type ImportField = keyof typeof IMPORT_FIELD_LABELS;
export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as [
  ImportField,
  ...ImportField[],
];

/** Fields that take several columns: joined in order, or for phones the first and its spares. */
export const MANY_COLUMN_FIELDS: readonly ImportField[] = [
  "address",
  "unit",
  "phone",
  "county",
];
export const MAX_FIELD_COLUMNS = 12;

/** The columns, by name, that feed each field. */
export type Mapping = Partial<Record<ImportField, string[]>>;

/** Whose numbering an id is of. `otherId` is one whose source nobody named: a mapping's `externalId`. */
export const ID_SOURCES = [
  "stateId",
  "otherId",
  "vanId",
  "countyId",
  "vendorId",
] as const;
export type IdSource = (typeof ID_SOURCES)[number];

export const idField = (source: IdSource): ImportField =>
  source === "otherId" ? "externalId" : source;

export const hasIdColumn = (mapping: Mapping): boolean =>
  ID_SOURCES.some((source) => mapping[idField(source)]?.length);

export const KEPT_KINDS = ["choice", "number", "date", "text"] as const;
export type KeptKind = (typeof KEPT_KINDS)[number];

export const DATE_ORDERS = ["month_first", "day_first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const SUPPORT_SCALES = [
  "percent",
  "fraction",
  "five_is_strong",
  "one_is_strong",
] as const;
export type SupportScale = (typeof SUPPORT_SCALES)[number];

export const IMPORT_STATUSES = [
  "mapping",
  "running",
  "done",
  "failed",
  "undoing",
  "undone",
] as const;

export const EMPTY_TALLY = {
  created: 0,
  updated: 0,
  unchanged: 0,
  rejected: 0,
  /** Of the rejected: set aside for review, since their id is another person's. */
  conflicts: 0,
  /** Of the rejected: on a street that the loaded county lacks. */
  unknownStreet: 0,
  placedByZip: 0,
  removed: 0,
  deceased: 0,
  protected: 0,
  /** Of those three: voters that the campaign already had. */
  madeInactive: 0,
  filteredOut: 0,
  /** Left out because an admin had deleted them. */
  deleted: 0,
  /** Voters that the last file from this source listed, and this one does not. */
  missing: 0,
  /** Voters that it added, and that its undo kept. */
  spared: 0,
  /** Vote history or ballot rows for people that the campaign does not have. */
  otherVoters: 0,
  /** The voters that a ballot file lists, by their status. */
  ballotsRequested: 0,
  ballotsSent: 0,
  ballotsAccepted: 0,
  ballotsRejected: 0,
  unusablePhone: 0,
  unusableBirth: 0,
  unusableScore: 0,
  unusableCoordinates: 0,
};
export type ImportTally = typeof EMPTY_TALLY;
export const TALLY_KEYS = Object.keys(EMPTY_TALLY) as (keyof ImportTally)[];

/** A voter file may add people. An update file changes those we have, a history file has a row for each vote, and a ballot file changes only ballots. */
export const FILE_KINDS = ["voters", "update", "history", "ballots"] as const;
export type FileKind = (typeof FILE_KINDS)[number];

export const LEFT_OUT_REASONS = ["removed", "deceased", "protected"] as const;
export type LeftOut = (typeof LEFT_OUT_REASONS)[number];
