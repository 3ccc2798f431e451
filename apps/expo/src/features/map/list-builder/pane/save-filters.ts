import type { Filters } from "@field/validators/map/filters";

import { postOnce, queryClient, trpc } from "~/lib/api";

interface Saved {
  id: string;
  count: number;
}

export async function saveFilters(
  name: string,
  filters: Filters,
): Promise<Saved> {
  const { data } = await postOnce<Saved>("/lists", { name, filters });
  void queryClient.invalidateQueries(trpc.lists.pathFilter());
  return data;
}
