import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { selectionName } from "@field/rules/map/filter-sentence";
import { cutText } from "@field/rules/platform/wording";
import { MAP_LIMITS } from "@field/validators/map/map-options";

import { Button, toastError } from "~/components/ui";
import { queryClient, trpc } from "~/lib/api";
import { formatDate } from "~/lib/format";
import { useFilters } from "../builder-store";
import type { BuilderAreas } from "../use-areas";
import { saveFilters } from "./save-filters";

interface StartBankButtonProps {
  areas: BuilderAreas;
  disabled: boolean;
  compact: boolean;
}

/** Saves the voters as a list that is named for their areas, and opens a new phone bank on it. */
export function StartBankButton({
  areas,
  ...button
}: StartBankButtonProps): ReactElement {
  const filters = useFilters();
  const start = useMutation({
    mutationFn: async () => {
      const name = `${selectionName(filters, areas.byId)} (${formatDate(new Date())})`;
      const list = await saveFilters(
        cutText(name, MAP_LIMITS.nameLength),
        filters,
      );
      await queryClient.prefetchQuery(trpc.lists.list.queryOptions());
      return list;
    },
    onSuccess: ({ id }) => router.push(`/calls/new?listId=${id}`),
    onError: toastError,
  });
  return (
    <Button
      {...button}
      label="Start a phone bank"
      variant="secondary"
      busy={start.isPending}
      onPress={() => start.mutate()}
    />
  );
}
