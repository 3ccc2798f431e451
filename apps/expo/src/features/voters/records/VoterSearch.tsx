import type { ReactElement } from "react";
import { useState } from "react";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { fullName } from "@field/rules/platform/name-case";
import type { Voter } from "@field/validators/voters/voters";

import { ListRow, QueryView, SearchField, Text } from "~/components/ui";
import { trpc } from "~/lib/api";
import { useSettled } from "~/lib/use-settled";
import { streetLine } from "./street-line";

interface VoterSearchProps {
  initial: string;
  exceptId?: string;
  onPick: (voter: Voter) => void;
}

/** Picks one voter by name, address or phone. */
export function VoterSearch({
  initial,
  exceptId,
  onPick,
}: VoterSearchProps): ReactElement {
  const [typed, setTyped] = useState(initial);
  const text = useSettled(typed);
  const found = useQuery(
    trpc.voters.search.queryOptions(
      { text, limit: 20 },
      { placeholderData: keepPreviousData },
    ),
  );
  const voters = found.data?.voters.filter(({ id }) => id !== exceptId) ?? [];
  return (
    <>
      <SearchField
        label="Name, address or phone"
        value={typed}
        maxLength={200}
        onChangeText={setTyped}
      />
      <QueryView query={found}>
        {() =>
          voters.length === 0 ? (
            <Text tone="muted">
              No {exceptId ? "other voter" : "voter"} matches.
            </Text>
          ) : (
            voters.map((each) => (
              <ListRow
                key={each.id}
                title={fullName(each)}
                subtitle={streetLine(each)}
                onPress={() => onPick(each)}
              />
            ))
          )
        }
      </QueryView>
    </>
  );
}
