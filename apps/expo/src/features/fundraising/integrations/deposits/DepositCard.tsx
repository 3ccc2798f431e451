// One deposit, to be made a donor's gift or set aside.
import type { ReactElement } from "react";
import { useState } from "react";

import { formatMoney } from "@field/rules/fundraising/money";
import type { Deposit } from "@field/validators/fundraising/integrations";

import {
  Banner,
  Button,
  Card,
  Column,
  confirm,
  Row,
  Text,
  toast,
} from "~/components/ui";
import { api } from "~/lib/api";
import { formatDate } from "~/lib/format";
import { useAction } from "../../donors/use-action";
import { NameDonorSheet } from "./NameDonorSheet";

const WARNINGS = {
  actblue_payout:
    "This looks like an ActBlue payout, whose gifts are already counted.",
  recorded_gift: "A gift of this amount is already recorded near this date.",
};

export function DepositCard({
  deposit,
  isSetAside,
}: {
  deposit: Deposit;
  isSetAside: boolean;
}): ReactElement {
  const { id, amount, date, description, resembles } = deposit;
  const [isNaming, setNaming] = useState(false);
  const { run, busy } = useAction();

  const startNaming = async () =>
    setNaming(
      !resembles ||
        (await confirm({
          title: "Count this deposit anyway?",
          message: WARNINGS[resembles],
          confirmLabel: "Name its donor",
        })),
    );
  const name = (donorId: string) => {
    setNaming(false);
    run(async () => {
      await api.integrations.nameDeposit.mutate({ id, donorId });
      toast(`Recorded a gift of ${formatMoney(amount)}`);
    });
  };

  return (
    <Card aria-label={`Deposit of ${formatMoney(amount)}`}>
      <Column gap="none">
        <Text variant="heading">{formatMoney(amount)}</Text>
        <Text variant="small" tone="muted">
          {formatDate(date)} · {description}
        </Text>
      </Column>
      {resembles && <Banner tone="caution" message={WARNINGS[resembles]} />}
      <Row wrap>
        {!isSetAside && (
          <Button
            compact
            variant="secondary"
            label="Name donor"
            disabled={busy}
            onPress={startNaming}
          />
        )}
        <Button
          compact
          variant="secondary"
          label={isSetAside ? "Review again" : "Set aside"}
          disabled={busy}
          onPress={() =>
            run(() =>
              api.integrations.setAside.mutate({ id, setAside: !isSetAside }),
            )
          }
        />
      </Row>
      {isNaming && (
        <NameDonorSheet
          deposit={deposit}
          onPick={name}
          onClose={() => setNaming(false)}
        />
      )}
    </Card>
  );
}
