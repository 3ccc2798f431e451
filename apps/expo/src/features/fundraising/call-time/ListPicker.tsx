// Picks the saved list that a block is drawn from.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";

import { counted } from "@field/rules/platform/wording";

import { QueryView, Select } from "~/components/ui";
import { trpc } from "~/lib/api";

export function ListPicker({
  value,
  onChange,
}: {
  value?: string;
  onChange: (listId: string) => void;
}): ReactElement {
  const query = useQuery(trpc.lists.list.queryOptions());
  return (
    <QueryView query={query}>
      {({ lists }) => (
        <Select
          label="List"
          hint={
            lists.length
              ? "Voters who are not donors yet are added as prospects."
              : "There are no saved lists. An admin can make one in Lists."
          }
          options={lists.map(({ id, name, count }) => ({
            value: id,
            label: name,
            detail: counted(count, "voter"),
          }))}
          value={value}
          onChange={onChange}
        />
      )}
    </QueryView>
  );
}
