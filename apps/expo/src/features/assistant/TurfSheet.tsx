// Chooses the turf to analyze, among those that the member may see.
import type { ReactElement } from "react";
import { useState } from "react";
import { useQuery } from "@tanstack/react-query";

import { t } from "@field/rules/platform/translate";

import {
  Column,
  ListRow,
  QueryView,
  SearchField,
  Sheet,
  Text,
} from "~/components/ui";
import { trpc } from "~/lib/api";

const MOST_SHOWN = 30;

interface TurfSheetProps {
  onChoose: (name: string) => void;
  onClose: () => void;
}

export function TurfSheet({ onChoose, onClose }: TurfSheetProps): ReactElement {
  const query = useQuery(
    trpc.assistant.turfs.queryOptions(undefined, { staleTime: 0 }),
  );
  const [search, setSearch] = useState("");
  return (
    <Sheet title={t("Analyze a turf")} onClose={onClose}>
      <QueryView query={query}>
        {({ turfs }) => (
          <Column gap="none">
            {turfs.length === 0 && (
              <Text tone="muted">
                {t(
                  "You have no turfs yet. An organizer cuts them from a saved list.",
                )}
              </Text>
            )}
            {turfs.length > MOST_SHOWN && (
              <SearchField
                label={t("Search all turfs")}
                value={search}
                onChangeText={setSearch}
              />
            )}
            {turfs
              .filter(({ name }) =>
                name.toLowerCase().includes(search.trim().toLowerCase()),
              )
              .slice(0, MOST_SHOWN)
              .map(({ id, name }) => (
                <ListRow
                  key={id}
                  title={name}
                  icon="map-pin"
                  divider
                  onPress={() => onChoose(name)}
                />
              ))}
          </Column>
        )}
      </QueryView>
    </Sheet>
  );
}
