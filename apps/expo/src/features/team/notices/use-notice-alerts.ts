import { useEffect } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { trpc } from "~/lib/api";
import { chooseCampaign, useSession } from "~/lib/session";
import { onNotificationTap } from "~/platform/notifications";
import { raiseNewNotices } from "./check-notices";

const CHECK_EVERY_MS = 60_000;

/** While the app is open: looks for notices, raises the new ones, and opens any that is tapped. */
export function useNoticeAlerts(): void {
  const { data } = useQuery(
    trpc.notices.list.queryOptions(undefined, {
      refetchInterval: CHECK_EVERY_MS,
    }),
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
