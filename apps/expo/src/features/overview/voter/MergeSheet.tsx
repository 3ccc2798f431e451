import type { ReactElement } from "react";
import { useState } from "react";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { fullName, nameCase } from "@field/rules/platform/name-case";
import type { Voter } from "@field/validators/voters/voters";

import { ListRow, QueryView, SearchField, Sheet, Text } from "~/components/ui";
import { streetLine, VoterPair } from "~/features/voters/records";
import { trpc } from "~/lib/api";
import { useSettled } from "~/lib/use-settled";

/** Finds this voter's other record, and merges the two. */
export function MergeSheet({
  voter,
  onClose,
}: {
  voter: Voter;
  onClose: () => void;
}): ReactElement {
  const [typed, setTyped] = useState(nameCase(voter.lastName));
  const [other, setOther] = useState<Voter>();
  const text = useSettled(typed);
  const found = useQuery(
    trpc.voters.search.queryOptions(
      { text, limit: 20 },
      { placeholderData: keepPreviousData },
    ),
  );
  const others = found.data?.voters.filter(({ id }) => id !== voter.id) ?? [];
  const showKept = ({ id }: Voter) => {
    onClose();
    router.setParams({ id });
  };
  return (
    <Sheet
      open
      title={other ? "Which record stays?" : "Find the other record"}
      onClose={onClose}
    >
      {other ? (
        <VoterPair voters={[voter, other]} onMerged={showKept} />
      ) : (
        <>
          <SearchField
            label="Name, address or phone"
            value={typed}
            maxLength={200}
            onChangeText={setTyped}
          />
          <QueryView query={found}>
            {() =>
              others.length === 0 ? (
                <Text tone="muted">No other voter matches.</Text>
              ) : (
                others.map((each) => (
                  <ListRow
                    key={each.id}
                    title={fullName(each)}
                    subtitle={streetLine(each)}
                    onPress={() => setOther(each)}
                  />
                ))
              )
            }
          </QueryView>
        </>
      )}
    </Sheet>
  );
}
