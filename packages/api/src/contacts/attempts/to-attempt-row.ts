import type { attempt } from "@field/db/schema/contacts/attempts";
import { DAY_MS } from "@field/rules/platform/durations";
import { hasTrait } from "@field/validators/platform/outcomes";

import type { Permit, PlacedCapture } from "./attempt-channel";

export type AttemptRow = Omit<
  typeof attempt.$inferSelect,
  | "campaignId"
  | "memberId"
  | "stands"
  | "voidIds"
  | "blockLifted"
  | "isOfOtherHome"
  | "syncedAt"
>;

const FURTHEST_CALL_BACK_MS = 366 * DAY_MS;

function within(time: number, earliest: number, latest: number): Date {
  return new Date(Math.min(Math.max(time, earliest), latest));
}

/** A capture as it is stored: its times made possible, and what does not fit its outcome left out. */
export function toAttemptRow(
  capture: PlacedCapture,
  permit: Permit,
  now: Date,
): AttemptRow {
  const { id, voterId, voterOrdinal, assignmentId, channel, outcome } = capture;
  const capturedAt = within(
    Date.parse(capture.capturedAt),
    permit.notBefore.getTime(),
    now.getTime(),
  );
  const captured = capturedAt.getTime();
  const callBack = capture.callBackAt
    ? Date.parse(capture.callBackAt)
    : captured + DAY_MS;
  const quality = hasTrait(outcome, "conversation") && !!capture.quality;
  return {
    id,
    voterId,
    voterOrdinal,
    assignmentId,
    channel,
    outcome,
    supersedes: capture.supersedes ?? null,
    correctedAt: capture.supersedes ? capturedAt : null,
    phoneDialled: permit.phoneDialled,
    scriptVersionId: capture.scriptVersionId ?? permit.scriptVersionId,
    answers: capture.answers ?? {},
    effects: null,
    support: capture.support ?? null,
    quality,
    qualityReasons: quality ? [...new Set(capture.qualityReasons)] : [],
    notes: capture.notes?.trim() ?? "",
    callBackAt: hasTrait(outcome, "callsBack")
      ? within(callBack, captured, captured + FURTHEST_CALL_BACK_MS)
      : null,
    language: hasTrait(outcome, "namesLanguage")
      ? (capture.language ?? null)
      : null,
    capturedAt,
  };
}
