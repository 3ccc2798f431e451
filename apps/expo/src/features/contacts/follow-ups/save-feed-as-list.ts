import { router } from "expo-router";

import { counted } from "@field/rules/platform/wording";
import type { FeedFilters } from "@field/validators/contacts/follow-ups";
import { MAP_LIMITS } from "@field/validators/map/map-options";

import { promptName, toast } from "~/components/ui";
import { api, queryClient, trpc } from "~/lib/api";
import { formatDate } from "~/lib/format";

export async function saveFeedAsList(filters: FeedFilters): Promise<void> {
  await promptName({
    title: "Save as a list",
    message: "Everyone who matches these filters, ready for calls or doors.",
    label: "List name",
    initial: `Follow-ups, ${formatDate(new Date())}`,
    maxLength: MAP_LIMITS.nameLength,
    save: async (name) => {
      const { count } = await api.followUps.saveList.mutate({
        name,
        filters,
      });
      await queryClient.invalidateQueries(trpc.lists.pathFilter());
      toast(`Saved a list of ${counted(count, "voter")}`, {
        action: {
          label: "Open Lists",
          onPress: () => router.navigate("/lists"),
        },
      });
    },
  });
}
