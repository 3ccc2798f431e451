// Tells a ballot file from a voter or history file, by its headers' words and what its cells hold.

import type {
  BallotField,
  Mapping,
} from "@field/validators/voters/import-fields";

import { isBlank } from "../cells/read-values";
import { headerKey } from "../layouts/header-words";
import { statusInWords } from "./status-words";

const BALLOT =
  "ballot|bal|blt|absentee|absent|abs|ab|av|abm|vbm|votebymail|mailin|bymail|mail|mb|envelope|early|ev";
const FILLER = `(${BALLOT}|date|dte|dt|day|time|on|at|of|was|is|current|original)*`;
const REQUEST = "request(ed)?|req|application|applied|appl|app";
const RETURN = "return(ed)?|ret|rtn|rtrn|received?|receipt|recd|recv|rcvd|rec";
const STATUS = "status|stat|disposition|result|accorrej";
const PROBLEM = "reject(ed|ion)?|rej|rjct|challenged?|defect|deficiency";

/** A whole header, in any case and spacing: these words, among others that say no more. */
const header = (words: string): RegExp =>
  new RegExp(`^${FILLER}(${words})${FILLER}$`);

/** For each field, the likeliest header first. */
const HEADERS: Record<BallotField, RegExp[]> = {
  ballotStatus: [
    header(`(${RETURN})(ballot)?(${STATUS})(code|cd|desc|description)?`),
    header(`(${BALLOT}|vote|voting)(${STATUS})(code|cd|desc|description)?`),
    header(`accorrej|(${RETURN})code|ballotstatusreason`),
  ],
  ballotRequestStatus: [header(`(${REQUEST})(${STATUS})`)],
  ballotRequested: [
    header(REQUEST),
    header(`(${REQUEST})(${RETURN}|approved|processed)`),
  ],
  ballotSent: [
    header(
      "sent|send|mailed|issued?|iss|transmitted|(mail|mailing|delivery)(date|dt)",
    ),
  ],
  ballotReturned: [header("accepted|counted"), header(RETURN)],
  ballotCast: [
    header(
      "(inperson)?(voted|cast|check(ed)?in)(inperson)?|(inperson)?(vote|voting)(date|dt)|inpersondate|dateofvot(e|ing)",
    ),
  ],
  ballotProblem: [
    header(`(${PROBLEM})(reason|rsn|code)?|needscure|curereason`),
  ],
  ballotCanceled: [header("cancel(l?ed|lation)?|spoil(ed)?|void(ed)?")],
};

const BARE_STATUS = header(`(${STATUS})(code|desc|description)?`);
/** In a roster, everyone has one of these. */
const HOW_OR_WHERE = header(
  "(vote|voting|voted)(method|type|site|location|center)|(how|method|methodof)vot(ed|ing)|ev(site|location)",
);
const ELECTION_DATE = /^(elec(tion)?(date|dt|day)|dateofelection)$/;
const ELECTION_NAME = /^elec(tion)?(name|title|desc|description)?$/;
const REGISTRATION_DATE = /^reg.*(date|dt)$|^date.*reg/;
const LONGEST_HEADER = 50;

/** The mapping with a ballot file's columns added, or as it was for any other file. */
export function withBallotColumns(
  proposed: Mapping,
  columns: string[],
  sample: string[][],
): Mapping {
  const headed = (pattern: RegExp): string[] =>
    columns.filter(
      (name) => name.length <= LONGEST_HEADER && pattern.test(headerKey(name)),
    );
  const cellsOf = (column: string): string[] =>
    sample
      .map((row) => row[columns.indexOf(column)] ?? "")
      .filter((cell) => !isBlank(cell));

  const found: Mapping = {};
  for (const [field, patterns] of Object.entries(HEADERS)) {
    const [column] = patterns.flatMap(headed);
    if (column) found[field as BallotField] = [column];
  }
  const bare = headed(BARE_STATUS).find((column) =>
    holdsBallotStatuses(cellsOf(column), found),
  );
  if (bare) found.ballotStatus ??= [bare];

  const [election, electionName] = [ELECTION_DATE, ELECTION_NAME].flatMap(
    headed,
  );
  const [method] = headed(HOW_OR_WHERE);
  const fields = Object.keys(found).length;
  const isListOfVoters =
    !!proposed.address &&
    (!!(proposed.vanId ?? proposed.vendorId ?? proposed.supportScore) ||
      (headed(REGISTRATION_DATE).length > 0 && fields < 3) ||
      (fields < 2 && !found.ballotStatus && !found.ballotCast && !method));
  const isHistory =
    !!election &&
    new Set(cellsOf(election)).size > 1 &&
    !found.ballotSent &&
    !found.ballotRequested &&
    !found.ballotReturned;
  const onlyMarksVoters = Object.values(found).every(
    ([column]) => column === proposed.alreadyVoted?.[0],
  );
  const isRoster =
    !!method &&
    !proposed.electionDate &&
    cellsOf(method).length === sample.length;
  if (isListOfVoters || isHistory || (onlyMarksVoters && !isRoster))
    return proposed;

  const { alreadyVoted: _voted, status, ...rest } = proposed;
  return {
    ...rest,
    ...(status && status[0] !== found.ballotStatus?.[0] && { status }),
    ...(election && { electionDate: [election] }),
    ...(electionName && { electionType: [electionName] }),
    ...(fields > 0 ? found : { ballotCast: [method!] }),
  };
}

/** A column headed only "Status" may as well be of registrations. */
function holdsBallotStatuses(cells: string[], found: Mapping): boolean {
  if (cells.some((cell) => /^(a|act|active)$/i.test(cell))) return false;
  return (
    !!(found.ballotSent ?? found.ballotReturned) ||
    cells.filter((cell) => (statusInWords(cell) ?? "none") !== "none").length >
      cells.length / 3
  );
}
