// A shift's link, opened on its day by someone who has signed up.
import { useEffect } from "react";
import { router } from "expo-router";

import { t } from "@field/rules/platform/translate";

import { toast } from "~/components/ui";
import { chooseCampaign } from "~/lib/session";
import type { Invite } from "./join-request";

interface StraightToWorkProps {
  invite: Invite;
  name: string | null;
  campaignId: string;
  path: string;
}

export function StraightToWork({
  invite: { code, key },
  name,
  campaignId,
  path,
}: StraightToWorkProps): null {
  useEffect(() => {
    chooseCampaign(campaignId);
    router.replace(path);
    // The phone may be a shared one.
    toast(t("Welcome back"), {
      action: {
        label: t("Not {name}?", { name }),
        onPress: () =>
          router.push({
            pathname: "/join",
            params: { code, key, step: "name" },
          }),
      },
    });
  }, [campaignId, path, name, code, key]);
  return null;
}
