// The campaign's do-not-call list.
import type { ReactElement } from "react";

import { Screen, TwoPane } from "~/components/ui";
import { AddNumberCard } from "./AddNumberCard";
import { BlockedNumbers } from "./BlockedNumbers";
import { LoadFileCard } from "./LoadFileCard";

export function DoNotCallScreen(): ReactElement {
  return (
    <Screen
      back="/calls"
      width="wide"
      title="Do not call"
      emphasis="not"
      subtitle="No phone bank offers these numbers, even after a new import."
    >
      <TwoPane
        leftWidth={320}
        left={
          <>
            <AddNumberCard />
            <LoadFileCard />
          </>
        }
        right={<BlockedNumbers />}
      />
    </Screen>
  );
}
