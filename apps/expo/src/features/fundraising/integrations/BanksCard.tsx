// The bank accounts that are linked through Plaid.
import type { ReactElement } from "react";
import { useState } from "react";
import { router } from "expo-router";

import { counted } from "@field/rules/platform/wording";
import type {
  BankStatus,
  Connections,
} from "@field/validators/fundraising/integrations";

import {
  Banner,
  Button,
  Card,
  Column,
  confirm,
  ListRow,
  Row,
  Text,
} from "~/components/ui";
import { api } from "~/lib/api";
import { useAction } from "../donors/use-action";
import type { PlaidVisit } from "./PlaidSheet";
import { PlaidSheet } from "./PlaidSheet";
import { SyncStatus } from "./SyncStatus";

export function BanksCard({
  connections: { banks, canLinkBanks, depositsToReview },
}: {
  connections: Connections;
}): ReactElement {
  const [visit, setVisit] = useState<PlaidVisit | null>(null);
  const { run, busy } = useAction();

  const link = (bankId?: string) =>
    run(async () =>
      setVisit({
        ...(await api.plaid.startLink.mutate({ bankId })),
        bankId,
        banksBefore: banks.length,
      }),
    );
  const unlink = async ({ id, name }: BankStatus) => {
    const message =
      "Its deposits leave this app. Gifts that were made from them stay.";
    if (
      await confirm({
        title: `Unlink ${name}?`,
        message,
        confirmLabel: "Unlink",
        danger: true,
      })
    )
      run(() => api.plaid.unlink.mutate({ id }));
  };

  return (
    <Card aria-label="Bank accounts">
      <Text variant="heading" level={2}>
        Bank accounts
      </Text>
      <Text variant="small" tone="muted">
        Deposits arrive through Plaid. One counts as a gift only when you name
        its donor, so an ActBlue payout is never counted twice.
      </Text>
      {banks.map((bank) => (
        <Column key={bank.id} gap="sm">
          <Text variant="strong">{bank.name}</Text>
          <SyncStatus state={bank} />
          <Row wrap>
            {bank.needsReconnect && (
              <Button compact label="Reconnect" onPress={() => link(bank.id)} />
            )}
            <Button
              compact
              variant="secondary"
              label="Sync now"
              busy={bank.syncing}
              onPress={() => run(() => api.plaid.sync.mutate({ id: bank.id }))}
            />
            <Button
              compact
              variant="danger"
              label="Unlink"
              onPress={() => unlink(bank)}
            />
          </Row>
        </Column>
      ))}
      {banks.length > 0 && (
        <ListRow
          icon="inbox"
          title="Deposits"
          subtitle={`${counted(depositsToReview, "deposit")} to review`}
          onPress={() => router.push("/donors/deposits")}
        />
      )}
      {canLinkBanks ? (
        <Button
          variant="secondary"
          icon="plus"
          label="Link a bank"
          busy={busy}
          onPress={() => link()}
        />
      ) : (
        <Banner message="Bank links are off. To turn them on, whoever runs this server sets PLAID_CLIENT_ID and PLAID_SECRET." />
      )}
      {visit && <PlaidSheet visit={visit} onClose={() => setVisit(null)} />}
    </Card>
  );
}
