import type { RouterOutputs } from "./api";
import { deviceStore } from "./device-store";

export type Assignments = RouterOutputs["assignments"]["list"];

const KEPT = "assignments";

export function keepAssignments(assignments: Assignments): void {
  deviceStore.set(KEPT, assignments);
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
