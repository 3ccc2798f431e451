import { t } from "@field/rules/platform/translate";

import { confirm, toast, toastError } from "~/components/ui";
import { syncNow } from "~/features/platform/outbox";
import { api, errorMessage, errorStatus } from "~/lib/api";
import { endSession } from "~/lib/session";

// The account is the only member of a campaign, which would go with it.
const WOULD_ERASE_CAMPAIGNS = 412;

async function remove(eraseCampaigns: boolean): Promise<void> {
  try {
    await api.me.remove.mutate({ eraseCampaigns });
    endSession();
    toast(t("Your account is deleted."));
  } catch (error) {
    if (errorStatus(error) !== WOULD_ERASE_CAMPAIGNS) return toastError(error);
    if (
      await confirm({
        title: t("Erase your campaign too?"),
        message: errorMessage(error),
        confirmLabel: t("Erase everything"),
        danger: true,
      })
    )
      await remove(true);
  }
}

export async function deleteAccount(): Promise<void> {
  const isSure = await confirm({
    title: t("Delete your account?"),
    message: t(
      "Your name, photo and sign-in are removed from every campaign. The calls and doors that you logged stay with the campaign. This cannot be undone.",
    ),
    confirmLabel: t("Delete account"),
    danger: true,
  });
  if (!isSure) return;
  await syncNow();
  await remove(false);
}
