import { t } from "@field/rules/platform/translate";

import type { RouterOutputs } from "./api";
import { rest } from "./api";
import { deviceStore } from "./device-store";

export type Assignments = RouterOutputs["assignments"]["list"];

const KEPT = "assignments";

/** Reads the member's work, and keeps it on the device. */
export async function fetchAssignments(
  signal: AbortSignal,
): Promise<Assignments> {
  const { data } = await rest.get<Assignments>("/assignments", { signal });
  if (!Array.isArray(data.assignments))
    throw new Error(
      t("Your assignments could not be read. Check your connection."),
    );
  deviceStore.set(KEPT, data);
  return data;
}

export function keptAssignments(): Assignments | null {
  return deviceStore.get<Assignments>(KEPT);
}

/** An assignment as Home last saw it, for a screen that is first opened offline. */
export function keptAssignment(
  id: string,
): Assignments["assignments"][number] | undefined {
  return keptAssignments()?.assignments.find((each) => each.id === id);
}
