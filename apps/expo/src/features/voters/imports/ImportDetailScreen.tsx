// One import, from checking its columns through progress to its report.
import type { ReactElement } from "react";
import { useEffect } from "react";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { QueryView, Screen } from "~/components/ui";
import { queryClient, trpc } from "~/lib/api";
import { following } from "~/lib/use-live";
import { ProgressView } from "./report/ProgressView";
import { ReportView } from "./report/ReportView";
import { UndoView } from "./report/Undo";
import { ReviewView } from "./review/ReviewView";

const REJECTED_SHOWN = 100;

export function ImportDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(
    trpc.imports.get.queryOptions(
      { id, rejectedLimit: REJECTED_SHOWN },
      following("imports", "jobs"),
    ),
  );
  const report = query.data;
  const hasEnded = report?.status === "done" || report?.status === "failed";
  const isUndone = report?.status === "undone";

  // New voters change every count in the app.
  useEffect(() => {
    if (hasEnded || isUndone) void queryClient.invalidateQueries();
  }, [hasEnded, isUndone]);

  if (!report) {
    return (
      <Screen back title="Import">
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (hasEnded) return <ReportView report={report} />;
  if (isUndone || report.status === "undoing")
    return <UndoView report={report} />;
  return report.status === "running" ? (
    <ProgressView report={report} isOffline={query.isError} />
  ) : (
    <ReviewView id={id} name={report.name} />
  );
}
