// Gives a code-only account an email, so that its owner can return on another phone.
import type { ReactElement } from "react";

import { Sheet, Text, toast } from "~/components/ui";
import { ACCOUNT_QUERY } from "~/lib/account";
import { queryClient } from "~/lib/api";
import { setSession, useSession } from "~/lib/session";
import { EmailCodeForm } from "./EmailCodeForm";

export function AddEmailSheet({
  open,
  onClose,
}: {
  open: boolean;
  onClose: () => void;
}): ReactElement {
  async function adopt(token: string) {
    // At once, because the old token has just stopped working.
    const { account, campaignId } = useSession.getState();
    setSession(token, account, campaignId);
    await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY.queryKey });
    onClose();
    toast("Email added. You can now sign in on any device.");
  }
  return (
    <Sheet open={open} title="Add an email" onClose={onClose}>
      <Text tone="muted">
        Sign in with it on any phone or computer, and your work will be there.
      </Text>
      <EmailCodeForm submitLabel="Add email" onToken={adopt} />
    </Sheet>
  );
}
