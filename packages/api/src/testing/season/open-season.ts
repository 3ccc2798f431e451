import { range } from "es-toolkit";

import { seededRandom } from "@field/rules/platform/seeded-random";
import type { SeededRandom } from "@field/rules/platform/seeded-random";

import {
  fictionalPhones,
  inventFirstName,
  inventLastName,
} from "../../sample/invented-people";
import { callerFor } from "../caller";
import type { Caller } from "../caller";
import { filledQueue } from "../filled-queue";
import { importVoterFile } from "../import-voter-file";
import { addTestLayer } from "../map-kit";
import { ISSUES, PARTIES } from "../varied-voters";

export const PRECINCT_NAMES = ["1", "2", "3", "4", "5", "6"];
const STREETS = ["Acorn St", "Birch Ave", "Cedar Rd", "Dogwood Ln"];
const TURFS = 4;
const MOST_DOORS_PER_TURF = 80;
const VOTERS_PER_DONOR = 10;

/** Where a season's voter files come from. */
export interface Town {
  admin: Caller;
  random: SeededRandom;
  size: number;
  phones: string[];
}

/** A campaign at work, known only through the API, so that it can age on any server. */
export interface Season extends Town {
  volunteers: (Caller & { memberId: string })[];
  layerId: string;
  listId: string;
  scriptId: string;
  scriptVersionId: string;
  /** The last is the one being called. */
  bankIds: string[];
  turfIds: string[];
  donorIds: string[];
  voidIds: string[];
  /** The key of the script's question that takes free text for now. */
  openQuestion: string;
}

export function inventName(random: SeededRandom): string {
  return `${inventFirstName(random, "Female")} ${inventLastName(random)}`;
}

export function inventPin(random: SeededRandom): { lat: number; lng: number } {
  return { lat: 30.6 + random.next() * 0.1, lng: -87 + random.next() * 0.4 };
}

/** Imports these of the town's voters, each with a new name, home, number and all else. */
export async function importAnew(
  { admin, random, phones }: Town,
  voters: number[],
): Promise<void> {
  const rows = voters.map((voter) => ({
    externalId: `INV${voter}`,
    firstName: inventFirstName(random, "Male"),
    lastName: inventLastName(random),
    dob: `${random.between(1940, 2004)}-03-${random.between(10, 28)}`,
    party: random.pick(PARTIES),
    address: `${random.between(1, 9_999)} ${random.pick(STREETS)}`,
    precinct: random.pick(PRECINCT_NAMES),
    phone: random.pick(phones).slice(2),
    supportScore: random.between(2, 100),
    ...inventPin(random),
  }));
  const lines = [
    Object.keys(rows[0]!),
    ...rows.map((row) => Object.values(row)),
  ];
  const report = await importVoterFile(admin, lines.join("\n"));
  if (report.status !== "done") throw new Error(JSON.stringify(report));
}

export function scriptAsking(openQuestion: string, choiceKeys: string[] = []) {
  const choices = ["issue", ...choiceKeys].map((key) => ({
    key,
    text: "Which issue?",
    options: ISSUES,
  }));
  return {
    title: "Issues",
    body: "Hello",
    questions: [...choices, { key: openQuestion, text: "What else?" }],
  };
}

export async function openBank({
  admin,
  volunteers,
  listId,
  scriptId,
}: Pick<
  Season,
  "admin" | "volunteers" | "listId" | "scriptId"
>): Promise<string> {
  const { id } = await admin.trpc.phone.create.mutate({
    name: "Weeknight calls",
    listId,
    scriptId,
    assigneeIds: volunteers.map(({ memberId }) => memberId),
    restHours: 0,
    callingHours: null,
  });
  await filledQueue(admin, id);
  return id;
}

interface SignedIn {
  token: string;
  memberId: string;
}

/** Gives an empty campaign voters, a layer, a list, a phone bank, turfs and donors. */
export async function openSeason(
  server: { url: string },
  team: { admin: SignedIn; volunteers: SignedIn[] },
  { size, seed }: { size: number; seed: number },
): Promise<Season> {
  const random = seededRandom(seed);
  const admin = callerFor(server, team.admin.token);
  const volunteers = team.volunteers.map(({ token, memberId }) => ({
    ...callerFor(server, token),
    memberId,
  }));
  const { lists, scripts, turfs, donors } = admin.trpc;
  // Few enough that some voters share one.
  const phones = [...fictionalPhones(random)].slice(0, size * 4);
  const town = { admin, random, size, phones };
  await importAnew(town, range(size));

  const areas = PRECINCT_NAMES.slice(0, 3).map((name) => ({ name }));
  const layer = await addTestLayer({ admin }, areas, { linkedTo: "precinct" });
  const { id: listId } = await lists.create.mutate({
    name: "Leaning our way",
    filters: { supportScore: { min: 20 } },
  });
  const openQuestion = "q0";
  const { id: scriptId, versionId } = await scripts.create.mutate(
    scriptAsking(openQuestion),
  );
  const { ids: turfIds } = await turfs.split.mutate({
    name: "Walk",
    listId,
    doorsPerTurf: Math.min(MOST_DOORS_PER_TURF, Math.ceil(size / TURFS)),
  });
  const assigneeIds = volunteers.map(({ memberId }) => memberId);
  for (const id of turfIds) await turfs.update.mutate({ id, assigneeIds });
  await turfs.dispatchAll.mutate({ listId });
  const donorIds: string[] = [];
  while (donorIds.length < size / VOTERS_PER_DONOR)
    donorIds.push(
      (await donors.create.mutate({ name: inventName(random) })).id,
    );

  const work = { ...town, volunteers, listId, scriptId };
  return {
    ...work,
    layerId: layer.id,
    scriptVersionId: versionId,
    bankIds: [await openBank(work)],
    turfIds,
    donorIds,
    voidIds: [],
    openQuestion,
  };
}
