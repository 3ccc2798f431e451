import { throttle } from "es-toolkit/compat";
import { LRUCache } from "lru-cache";

import type { CampaignScope, Database, Signals } from "@field/db";
import { liveEventSchema } from "@field/validators/platform/live";
import type { PublishedEvent } from "@field/validators/platform/live";

/** A room is the open windows that may hear the same things. */
export const rooms = {
  user: (id: string) => `user ${id}`,
  member: (id: string) => `member ${id}`,
  everyone: (campaignId: string) => `everyone ${campaignId}`,
  /** Admins and finance. */
  staff: (campaignId: string) => `staff ${campaignId}`,
  admins: (campaignId: string) => `admins ${campaignId}`,
  assignment: (id: string) => `assignment ${id}`,
  floor: (id: string) => `floor ${id}`,
};

export type Signal = [room: string, content: PublishedEvent | "end"];

/** Given a transaction, nothing is sent unless it commits. */
type Source = CampaignScope | Database;

const MAX_BYTES = 7_900;
const GAP_MS = 500;

function whenCommitted(source: Source, send: () => void): void {
  if ("afterCommit" in source) source.afterCommit(send);
  else send();
}

function encode(...signal: Signal): string {
  const text = JSON.stringify(signal);
  if (Buffer.byteLength(text) > MAX_BYTES)
    throw new Error("A live event is too large for PostgreSQL to carry.");
  return text;
}

/** Sends an event to a room's windows, on every server process. */
export function publish(
  source: Source,
  room: string,
  event: PublishedEvent,
): void {
  const text = encode(room, liveEventSchema.parse(event));
  whenCommitted(source, () => source.signals.send(text));
}

/** For any change of access: each window connects again, and gets only what is still its own. */
export function endWindows(source: Source, room: string): void {
  whenCommitted(source, () => source.signals.send(encode(room, "end")));
}

const throttles = new WeakMap<Signals, LRUCache<string, () => void>>();

function sendThrottled(signals: Signals, text: string, gapMs: number): void {
  const known = throttles.get(signals) ?? new LRUCache({ max: 10_000 });
  const send = known.get(text) ?? throttle(() => signals.send(text), gapMs);
  throttles.set(signals, known.set(text, send));
  send();
}

/** Tells a room to read again what it shows of a topic: at once, and then no more than once in `gapMs`. */
export function changedIn(
  source: Source,
  room: string,
  topic: string,
  gapMs: number = GAP_MS,
): void {
  const text = encode(room, { type: "changed", topics: [topic] });
  whenCommitted(source, () => sendThrottled(source.signals, text, gapMs));
}

/** Tells admins of a change that no mutation of that router made. */
export function changed(scope: CampaignScope, topic: string): void {
  changedIn(scope, rooms.admins(scope.campaignId), topic);
}

const TEAMMATES_GAP_MS = 10_000;
const HOME_GAP_MS = 60_000;

/** Results arrived. Teammates hear less often than organizers, to spare their batteries. */
export function progressed(
  scope: CampaignScope,
  assignmentId: string,
  topic: "attempts" | "signatures",
): void {
  changed(scope, topic);
  changedIn(scope, rooms.floor(assignmentId), topic);
  changedIn(scope, rooms.assignment(assignmentId), topic, TEAMMATES_GAP_MS);
  changedIn(scope, rooms.everyone(scope.campaignId), "progress", HOME_GAP_MS);
}

/** The routers through which an admin changes what others are given to do. */
const SHAPES_WORK = ["phone", "turfs", "petitions", "lists", "scripts"];

/** Runs after every member's mutation, so that no feature can forget to. */
export function announceMutation(
  database: Database,
  campaignId: string,
  path: string,
  isAdminsOnly: boolean,
): void {
  const [topic = path] = path.split(".");
  changedIn(database, rooms.admins(campaignId), topic);
  if (isAdminsOnly && SHAPES_WORK.includes(topic))
    changedIn(database, rooms.everyone(campaignId), "assignments");
}
