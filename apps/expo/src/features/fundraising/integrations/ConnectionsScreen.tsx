// Where gifts come from.
import type { ReactElement } from "react";

import { QueryView, Screen, TwoPane } from "~/components/ui";
import { ActBlueCard } from "./ActBlueCard";
import { BanksCard } from "./BanksCard";
import { useConnections } from "./use-connections";

export function ConnectionsScreen(): ReactElement {
  const query = useConnections();
  return (
    <Screen
      back="/donors"
      width="wide"
      title="Your connections"
      emphasis="connections"
    >
      <QueryView query={query}>
        {(connections) => (
          <TwoPane
            left={<ActBlueCard status={connections.actBlue} />}
            right={<BanksCard connections={connections} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
