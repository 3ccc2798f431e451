import { router } from "expo-router";

import { joinedTurfsWords } from "@field/rules/doors/turf-wording";
import { counted } from "@field/rules/platform/wording";
import type { ListSplit } from "@field/validators/doors/turfs";

import { toast } from "~/components/ui";
import { api } from "~/lib/api";

/** Splits a list, says what came of it, and returns to Turfs. */
export async function splitList(split: ListSplit): Promise<void> {
  const { ids, joinedTurfs } = await api.turfs.split.mutate(split);
  const news = [
    ids.length > 0 && `${counted(ids.length, "turf")} made`,
    joinedTurfs > 0 && joinedTurfsWords(joinedTurfs),
  ];
  toast(news.filter(Boolean).join(". "));
  router.dismissTo("/turfs");
}
