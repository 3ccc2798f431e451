// Opens the editor on a saved script, or on a new one at /scripts/new.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { QueryView, Screen } from "~/components/ui";
import { trpc } from "~/lib/api";
import { ScriptEditor } from "./ScriptEditor";

export function ScriptEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isNew = id === "new";
  // Never from the cache, so that an edit starts from the newest version.
  const saved = useQuery(
    trpc.scripts.get.queryOptions({ id }, { enabled: !isNew, gcTime: 0 }),
  );
  if (isNew || saved.data) return <ScriptEditor key={id} saved={saved.data} />;
  return (
    <Screen back="/scripts" title="Edit script" emphasis="script">
      <QueryView query={saved}>{() => null}</QueryView>
    </Screen>
  );
}
