import type { ReactElement } from "react";
import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";

import { counted } from "@field/rules/platform/wording";
import { MAP_LIMITS } from "@field/validators/map/map-options";
import type { VoterSummary } from "@field/validators/map/search";

import { Button, promptName, toast } from "~/components/ui";
import { startFrom, useFilters } from "../builder-store";
import { saveFilters } from "./save-filters";

interface SaveListButtonProps {
  summary: UseQueryResult<VoterSummary, unknown>;
  compact: boolean;
}

export function SaveListButton({
  summary,
  compact,
}: SaveListButtonProps): ReactElement {
  const filters = useFilters();

  async function save(name: string) {
    const { id, count } = await saveFilters(name, filters);
    toast(`Saved ${counted(count, "voter")} as “${name}”.`);
    router.replace(`/lists/${id}`);
    startFrom({});
  }
  const askForName = () =>
    promptName({
      title: "Name this list",
      label: "List name",
      maxLength: MAP_LIMITS.nameLength,
      save,
    });

  return (
    <Button
      label="Save list"
      compact={compact}
      disabled={!summary.data?.count}
      onPress={askForName}
    />
  );
}
