// How far a block has got, and what it has brought in.
import type { ReactElement } from "react";

import { formatMoney } from "@field/rules/fundraising/money";
import type { CallBlock } from "@field/validators/fundraising/call-time";

import { ProgressBar, Row, Text } from "~/components/ui";

export function BlockProgress({
  totals: { called, prospects, pledged },
}: Pick<CallBlock, "totals">): ReactElement {
  return (
    <>
      <Row spread wrap>
        <Text variant="smallStrong">
          {called} of {prospects} called
        </Text>
        <Text variant="smallStrong">{formatMoney(pledged)} pledged</Text>
      </Row>
      <ProgressBar label="Prospects called" value={called} total={prospects} />
    </>
  );
}
