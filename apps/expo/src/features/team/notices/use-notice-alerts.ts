import { useEffect } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { trpc } from "~/lib/api";
import { chooseCampaign, useSession } from "~/lib/session";
import { following } from "~/lib/use-live";
import { onNotificationTap } from "~/platform/notifications";
import { raiseNewNotices } from "./check-notices";

/** While the app is open: looks for notices, raises the new ones, and opens any that is tapped. */
export function useNoticeAlerts(): void {
  const { data } = useQuery(
    trpc.notices.list.queryOptions(undefined, following("notices")),
  );
  useEffect(() => {
    if (data) void raiseNewNotices(data.notices);
  }, [data]);
  useEffect(
    () =>
      onNotificationTap(({ campaignId, path }) => {
        if (campaignId === useSession.getState().campaignId)
          router.navigate(path);
        else chooseCampaign(campaignId);
      }),
    [],
  );
}
