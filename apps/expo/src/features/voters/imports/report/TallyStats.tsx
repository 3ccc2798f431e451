// The counts that every import has.
import type { ReactElement } from "react";

import type { ImportTally } from "@field/validators/voters/import-fields";

import { Row, Stat } from "~/components/ui";

export function TallyStats({ tally }: { tally: ImportTally }): ReactElement {
  return (
    <Row wrap>
      <Stat testID="created" label="Added" value={tally.created} />
      <Stat testID="updated" label="Updated" value={tally.updated} />
      <Stat testID="unchanged" label="Unchanged" value={tally.unchanged} />
      <Stat
        testID="rejected"
        label="Rejected"
        value={tally.rejected}
        tone={tally.rejected > 0 ? "caution" : undefined}
      />
    </Row>
  );
}
