// One donor, with their giving history.
import type { ReactElement } from "react";
import { useState } from "react";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { formatMoney } from "@field/rules/fundraising/money";
import { formatPhone } from "@field/rules/platform/format-phone";
import type { Gift } from "@field/validators/fundraising/donors";

import {
  Button,
  Card,
  Column,
  confirm,
  ListRow,
  QueryView,
  Screen,
} from "~/components/ui";
import { api, trpc } from "~/lib/api";
import { DonorSheet } from "../forms/DonorSheet";
import { GiftSheet } from "../forms/GiftSheet";
import { useAction } from "../use-action";
import { DonorHistory } from "./DonorHistory";
import { DonorSummary } from "./DonorSummary";
import { MendDonor } from "./MendDonor";

export function DonorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(trpc.donors.get.queryOptions({ id }));
  const [sheet, setSheet] = useState<"edit" | "gift" | null>(null);
  const action = useAction();

  const remove = async (gift: Gift) => {
    const message =
      gift.source === "plaid"
        ? "Its deposit goes back to review."
        : "It will no longer count in any total.";
    if (
      await confirm({
        title: `Remove this ${formatMoney(gift.amount)} gift?`,
        message,
        confirmLabel: "Remove",
        danger: true,
      })
    )
      action.run(() => api.donors.removeGift.mutate({ id: gift.id }));
  };

  return (
    <Screen
      compactOnPhone
      back="/donors"
      title={query.data?.name ?? "Donor"}
      actions={
        query.data && (
          <Button
            compact
            variant="secondary"
            label="Edit"
            onPress={() => setSheet("edit")}
          />
        )
      }
      footer={
        query.data && (
          <Button
            icon="plus"
            label="Enter a gift"
            onPress={() => setSheet("gift")}
          />
        )
      }
    >
      <QueryView query={query}>
        {(donor) => (
          <>
            <Card>
              <DonorSummary donor={donor} />
              <Column gap="none">
                {donor.phone && (
                  <ListRow icon="phone" title={formatPhone(donor.phone)} />
                )}
                {donor.email && <ListRow icon="mail" title={donor.email} />}
              </Column>
            </Card>
            <DonorHistory donor={donor} onRemove={remove} />
            <MendDonor donor={donor} />
            {sheet === "edit" && (
              <DonorSheet donor={donor} onClose={() => setSheet(null)} />
            )}
            {sheet === "gift" && (
              <GiftSheet donorId={id} onClose={() => setSheet(null)} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
