import type { SavedList } from "@field/validators/map/lists";

import { formatAgo } from "~/lib/format";

export function savedWhen({ createdAt, refreshedAt }: SavedList): string {
  return refreshedAt
    ? `refreshed ${formatAgo(refreshedAt)}`
    : `saved ${formatAgo(createdAt)}`;
}
