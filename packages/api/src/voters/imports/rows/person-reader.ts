import { hash } from "node:crypto";

import { parseAddress } from "@field/geo/address/parse-address";
import type { ParsedAddress } from "@field/geo/address/parse-address";
import { unitNumber } from "@field/geo/address/units";
import { couldBeInUs } from "@field/geo/point";
import { nameCase } from "@field/rules/platform/name-case";
import { remember } from "@field/rules/platform/remember";
import { normalizeParty } from "@field/rules/voters/party-and-gender";
import { precinctName } from "@field/rules/voters/precinct-name";
import { voterField } from "@field/rules/voters/voter-fields";
import type { PlainField } from "@field/rules/voters/voter-fields";
import type { ImportField } from "@field/validators/voters/import-fields";

import { readPhones } from "../../phone-numbers/read-phones";
import { birthFromAge, readBirth } from "../cells/read-birth";
import { readHome } from "../cells/read-home";
import { readName } from "../cells/read-name";
import {
  readCode,
  readFlag,
  readNumber,
  readScore,
} from "../cells/read-values";
import { electionMarkReader, hasElections } from "../history/election-marks";
import { headerKey } from "../layouts/header-words";
import { layoutById } from "../layouts/recognize-layout";
import type { Person, Voter } from "./person";
import { readLeftOut } from "./read-left-out";
import type { RowPlan } from "./row-plan";

const ID_KINDS: Record<string, Voter["idKind"]> = {
  voterfilevanid: "van_my_voters",
  vanid: "van",
};
const MAX_VOTES = 200;

/** Turns a row's cells into what they say about a person. */
export function personReader(plan: RowPlan): (row: string[]) => Person {
  const { layout, thisYear } = plan;
  const {
    dateOrder = "month_first",
    supportScale = "percent",
    elections,
    everyoneVoted,
  } = plan.choices;
  const { vanId, externalId } = plan.mapping;
  const vanKind = ID_KINDS[headerKey((vanId ?? externalId)?.[0] ?? "")];
  // A column that is headed VANID is one, whichever id it was mapped as.
  const vanField = vanKind && !vanId ? "externalId" : "vanId";
  const birthOn = remember((cell) => readBirth(cell, dateOrder, thisYear));
  const partyOf = (cell: string, state: string | null): string | null => {
    // A vendor passes on New York's own codes, where IND is a party.
    const own = (state === "NY" ? layoutById("ny") : layout)?.parties;
    return own?.[cell.toUpperCase()] ?? normalizeParty(cell);
  };
  const chosen = new Set(elections);
  const marksOf =
    hasElections(plan) && chosen.size > 0 ? electionMarkReader(plan) : null;
  const placeOf = (row: string[]): string =>
    plan.cellsOf(row, "county").filter(Boolean).map(nameCase).join(", ");

  return (row) => {
    const cell = (field: ImportField): string => plan.cellOf(row, field);
    // Null and Nan are names, so a name is never taken for a placeholder.
    const [first = "", last = ""] = [
      plan.cellsOf(row, "firstName")[0],
      plan.cellsOf(row, "lastName")[0],
    ];
    const name = readName(first, last, cell("fullName"));
    const home = readHome({
      address: plan.cellsOf(row, "address"),
      unit: plan.cellsOf(row, "unit"),
      city: cell("city"),
      state: cell("state"),
      zip: cell("zip"),
    });
    const address = parseAddress(home.address);
    const point = {
      lat: readNumber(cell("lat")) ?? NaN,
      lng: readNumber(cell("lng")) ?? NaN,
    };
    const isInUs = couldBeInUs(point);
    const birth = birthOn(cell("dob")) ?? birthFromAge(cell("age"), thisYear);
    const phoneCells = plan.cellsOf(row, "phone");
    const phones = readPhones(phoneCells);
    const supportScore = readScore(cell("supportScore"), supportScale);
    const marks = marksOf?.(row) ?? [];
    const votes = marks
      .filter(({ election, counted }) => counted && chosen.has(election))
      .map(({ election }) => election);
    const isHistory = plan.kind === "history";
    const ids = {
      stateId: readId(cell("stateId"), layout?.idDigits),
      countyId: readId(cell("countyId")),
      vanId: readId(cell(vanField)),
      vendorId: readId(cell("vendorId")),
      otherId:
        vanField === "vanId"
          ? readId(cell("externalId"), layout?.idDigits)
          : null,
    };

    const faults: Person["faults"] = [];
    if (phones.length === 0 && phoneCells.some(Boolean))
      faults.push("unusablePhone");
    if (!birth && (cell("dob") || cell("age"))) faults.push("unusableBirth");
    if (supportScore === null && cell("supportScore"))
      faults.push("unusableScore");
    if (!isInUs && (cell("lat") || cell("lng")))
      faults.push("unusableCoordinates");

    return {
      ids,
      idKind: ids.vanId ? (vanKind ?? "van") : null,
      matchKey:
        plan.kind === "voters"
          ? matchKey(name, address, home.unit, point)
          : null,
      formerMatchKey:
        plan.kind === "voters" && name.suffix && last
          ? matchKey(
              { firstName: first, lastName: last },
              address,
              home.unit,
              point,
            )
          : null,
      plain: {
        suffix: spelled("suffix", cell("suffix") || name.suffix),
        gender: spelled("gender", cell("gender")),
        language: spelled("language", cell("language")),
        party: plan.mapping.party ? partyOf(cell("party"), home.state) : null,
        precinct: cell("precinct")
          ? precinctName(readCode(cell("precinct")), placeOf(row))
          : null,
        district: readCode(cell("district")) || null,
        supportScore,
        voteHistoryCount:
          readCount(cell("voteHistoryCount")) ??
          (marks.length > 0 && !isHistory ? new Set(votes).size : null),
      },
      firstName: name.firstName,
      lastName: name.lastName,
      birth,
      home,
      address,
      point: isInUs ? point : null,
      phones,
      alreadyVoted: everyoneVoted ? true : readFlag(cell("alreadyVoted")),
      hasBlankHistory: !!marksOf && !isHistory && marks.length === 0,
      votes: isHistory ? votes : null,
      leftOut: readLeftOut(plan, row),
      isRegistered: !!cell("status"),
      faults,
    };
  };
}

function spelled(field: PlainField, text: string): string | null {
  if (!text) return null;
  const { read } = voterField(field);
  return read ? read(text) : text;
}

function readId(cell: string, digits = 0): string | null {
  return cell ? readCode(cell).padStart(digits, "0") : null;
}

function readCount(cell: string): number | null {
  const count = readNumber(cell) ?? -1;
  return Number.isInteger(count) && count >= 0 && count <= MAX_VOTES
    ? count
    : null;
}

const nameLetters = remember((name) =>
  name
    .normalize("NFD")
    .toUpperCase()
    .replace(/[^\p{L}\d]/gu, ""),
);

/** Birth and ZIP are compared afterwards, since a later file may have more or less of them. */
function matchKey(
  name: Pick<Person, "firstName" | "lastName">,
  address: ParsedAddress,
  unit: string | null,
  point: { lat: number; lng: number },
): string {
  const letters = `${nameLetters(name.firstName)}|${nameLetters(name.lastName)}`;
  const place = address.street
    ? `${address.number}|${address.street}|${unitNumber(unit)}`
    : `${point.lat},${point.lng}`;
  return hash("md5", `${letters}|${place}`);
}
