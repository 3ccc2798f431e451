import type { WorkKind } from "@field/validators/platform/enums";

const ROUTES = { phone: "/call", canvass: "/canvass", petition: "/collect" };

/** The app's screen on which an assignment is worked. */
export function workPath({ id, kind }: { id: string; kind: WorkKind }): string {
  return `${ROUTES[kind]}/${id}`;
}
