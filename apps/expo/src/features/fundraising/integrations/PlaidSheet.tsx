// Sends the user to Plaid's own page, and picks up the result when they come back.
import type { ReactElement } from "react";
import { Linking } from "react-native";
import { useMutation } from "@tanstack/react-query";

import { Banner, Button, Sheet, Text } from "~/components/ui";
import { api, errorMessage } from "~/lib/api";
import { refreshDonors } from "../donors/refresh-donors";

export interface PlaidVisit {
  url: string;
  /** Set when signing in again to a bank that is linked. */
  bankId?: string;
  banksBefore: number;
}

async function finish({ bankId, banksBefore }: PlaidVisit): Promise<void> {
  if (bankId) return api.plaid.sync.mutate({ id: bankId, reconnected: true });
  await api.plaid.finishLink.mutate();
  // Plaid's webhook may have added the bank already.
  const { banks } = await api.integrations.status.query();
  if (banks.length <= banksBefore)
    throw new Error(
      "Plaid has no new bank yet. Finish on its page, then try again.",
    );
}

export function PlaidSheet({
  visit,
  onClose,
}: {
  visit: PlaidVisit;
  onClose: () => void;
}): ReactElement {
  const finishing = useMutation({
    mutationFn: finish,
    onSuccess: () => refreshDonors().then(onClose),
  });
  return (
    <Sheet
      title={visit.bankId ? "Reconnect your bank" : "Link a bank"}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="external-link"
            label="Open Plaid"
            onPress={() => Linking.openURL(visit.url)}
          />
          <Button
            variant="secondary"
            label="I've finished"
            busy={finishing.isPending}
            onPress={() => finishing.mutate(visit)}
          />
        </>
      }
    >
      <Text tone="muted">
        Sign in to your bank on Plaid's page within 30 minutes, then come back
        here. Your bank password never reaches this app.
      </Text>
      {finishing.error && (
        <Banner tone="error" message={errorMessage(finishing.error)} />
      )}
    </Sheet>
  );
}
