import type { ReactElement } from "react";
import { useState } from "react";

import type { FilterChip } from "@field/rules/map/filter-kinds";
import { foldText } from "@field/rules/platform/fold-text";

import { Chip, ChipRow, SearchField, Sheet, Text } from "~/components/ui";

interface FilterFinderProps {
  chips: FilterChip[];
  onOpen: (id: FilterChip["id"]) => void;
}

/** Files' headers join their words in many ways. */
const squeezed = (text: string) => foldText(text).replace(/[ _]/g, "");

/** Finds any chip by name, since a file's columns and elections are too many for a row. */
export function FilterFinder({
  chips,
  onOpen,
}: FilterFinderProps): ReactElement {
  const [search, setSearch] = useState<string>();
  const close = () => setSearch(undefined);
  const found = chips.filter(({ title }) =>
    squeezed(title).includes(squeezed(search ?? "")),
  );
  return (
    <>
      <Chip icon="search" label="All filters" onPress={() => setSearch("")} />
      <Sheet open={search !== undefined} title="All filters" onClose={close}>
        <SearchField
          label="Search filters"
          value={search ?? ""}
          onChangeText={setSearch}
        />
        <ChipRow label="Matching filters">
          {found.map(({ id, title }) => (
            <Chip
              key={id}
              label={title}
              onPress={() => {
                close();
                onOpen(id);
              }}
            />
          ))}
        </ChipRow>
        {found.length === 0 && (
          <Text tone="muted">No filter has that name. Try fewer letters.</Text>
        )}
      </Sheet>
    </>
  );
}
