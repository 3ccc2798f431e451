// A donor's gifts and calls, newest first.
import type { ReactElement } from "react";

import {
  describeCall,
  GIFT_SOURCE_WORDS,
} from "@field/rules/fundraising/donor-wording";
import { formatMoney } from "@field/rules/fundraising/money";
import type { DonorDetail, Gift } from "@field/validators/fundraising/donors";

import {
  Badge,
  Column,
  IconButton,
  ListRow,
  Section,
  Text,
} from "~/components/ui";
import { formatDate, formatDateTime } from "~/lib/format";

const UNCOUNTED_WORDS = {
  refunded: "Refunded",
  other_committee: "Another committee",
};

export function DonorHistory({
  donor: { gifts, calls },
  onRemove,
}: {
  donor: DonorDetail;
  onRemove?: (gift: Gift) => unknown;
}): ReactElement {
  return (
    <>
      <Section label="Giving history">
        {gifts.length === 0 && <Text tone="muted">No gifts yet.</Text>}
        <Column gap="none">
          {gifts.map((gift) => (
            <ListRow
              key={gift.id}
              divider
              testID="gift"
              title={formatMoney(gift.amount)}
              subtitle={`${formatDate(gift.date)} · ${GIFT_SOURCE_WORDS[gift.source]}${gift.givenAs ? ` · ${gift.givenAs}` : ""}`}
              trailing={
                <>
                  {gift.uncounted && (
                    <Badge
                      tone="caution"
                      label={UNCOUNTED_WORDS[gift.uncounted]}
                    />
                  )}
                  {onRemove && gift.source !== "actblue" && (
                    <IconButton
                      icon="trash-2"
                      variant="plain"
                      label={`Remove the ${formatMoney(gift.amount)} gift of ${formatDate(gift.date)}`}
                      onPress={() => onRemove(gift)}
                    />
                  )}
                </>
              }
            />
          ))}
        </Column>
      </Section>
      {calls.length > 0 && (
        <Section label="Calls">
          <Column gap="none">
            {calls.map((call) => (
              <ListRow
                key={call.id}
                divider
                title={describeCall(
                  call.outcome,
                  call.pledge,
                  call.callbackAt && formatDate(call.callbackAt),
                )}
                subtitle={formatDateTime(call.loggedAt)}
              />
            ))}
          </Column>
        </Section>
      )}
    </>
  );
}
