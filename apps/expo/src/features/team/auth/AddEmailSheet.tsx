// Gives a code-only account an email, so that its owner can return on another phone.
import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";
import type { SignedIn } from "@field/validators/team/accounts";

import { Sheet, Text, toast } from "~/components/ui";
import { EmailCodeForm } from "./EmailCodeForm";
import { enterAccount, followMerge } from "./shared-device";

export function AddEmailSheet({
  open,
  onClose,
}: {
  open: boolean;
  onClose: () => void;
}): ReactElement {
  async function adopt({ token, merged }: SignedIn) {
    if (merged) {
      await followMerge(token);
      toast(t("Email added. You can now sign in on any device."));
    } else if (await enterAccount(token))
      toast(t("Signed in with that email."));
    onClose();
  }
  return (
    <Sheet open={open} title={t("Add an email")} onClose={onClose}>
      <Text tone="muted">
        {t(
          "Sign in with it on any phone or computer, and your work will be there.",
        )}
      </Text>
      <EmailCodeForm addsEmail onSignedIn={adopt} />
    </Sheet>
  );
}
