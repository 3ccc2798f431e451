// A donor's total, band and ways to reach them.
import type { ReactElement } from "react";

import {
  BAND_WORDS,
  PREFERENCE_WORDS,
} from "@field/rules/fundraising/donor-wording";
import { formatMoney } from "@field/rules/fundraising/money";
import { counted } from "@field/rules/platform/wording";
import type { DonorDetail } from "@field/validators/fundraising/donors";

import { Badge, Row, Stat } from "~/components/ui";

export function DonorSummary({ donor }: { donor: DonorDetail }): ReactElement {
  const gifts = donor.gifts.filter(({ uncounted }) => !uncounted).length;
  return (
    <>
      <Row>
        <Stat
          label={gifts ? `Given in ${counted(gifts, "gift")}` : "Given so far"}
          value={formatMoney(donor.totalGiven)}
          testID="total-given"
        />
      </Row>
      <Row wrap>
        <Badge
          label={`${BAND_WORDS[donor.capacityBand]}${donor.bandSetByHand ? ", set by hand" : ""}`}
        />
        <Badge
          label={PREFERENCE_WORDS[donor.contactPreference]}
          tone={donor.contactPreference === "none" ? "error" : "muted"}
        />
        {donor.otherNames.map((name) => (
          <Badge key={name} label={`Also ${name}`} />
        ))}
        {donor.doNotCall && <Badge label="Do not call" tone="error" />}
      </Row>
    </>
  );
}
