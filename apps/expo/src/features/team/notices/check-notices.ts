import { fromServer } from "@field/rules/platform/translate";

import type { RouterOutputs } from "~/lib/api";
import { api } from "~/lib/api";
import { deviceStore } from "~/lib/device-store";
import { useSession } from "~/lib/session";
import { raiseNotification } from "~/platform/notifications";

type Notices = RouterOutputs["notices"]["list"]["notices"];

const RAISED = "raised-notices";

/** Raises one notification for each notice that this device has not seen. */
export async function raiseNewNotices(notices: Notices): Promise<void> {
  const { member } = useSession.getState();
  if (!member) return;
  const raised = deviceStore.get<string[]>(RAISED);
  deviceStore.set(
    RAISED,
    notices.map(({ id }) => id),
  );
  // What was waiting at sign-in is on Home already.
  if (!raised) return;
  for (const { id, text, path } of notices) {
    if (!raised.includes(id))
      await raiseNotification(member.campaignName, fromServer(text), {
        campaignId: member.campaignId,
        path,
      });
  }
}

export async function checkNotices(): Promise<void> {
  if (useSession.getState().member)
    await raiseNewNotices((await api.notices.list.query()).notices);
}
