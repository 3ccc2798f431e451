// A running import.
import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";

import { counted } from "@field/rules/platform/wording";

import {
  Banner,
  Button,
  Card,
  confirm,
  ProgressBar,
  Screen,
  Text,
} from "~/components/ui";
import type { RouterOutputs } from "~/lib/api";
import { errorMessage, queryClient, trpc } from "~/lib/api";
import { TallyStats } from "./TallyStats";

interface ProgressViewProps {
  report: RouterOutputs["imports"]["get"];
  isOffline: boolean;
}

export function ProgressView({
  report,
  isOffline,
}: ProgressViewProps): ReactElement {
  const percent = Math.round(report.progress * 100);
  const cancel = useMutation(
    trpc.imports.cancel.mutationOptions({
      onSuccess: () => queryClient.invalidateQueries(trpc.imports.pathFilter()),
    }),
  );
  const askToCancel = async () => {
    const isSure = await confirm({
      title: "Stop this import?",
      message:
        "The voters saved so far stay. Importing the file again adds the rest, without duplicates.",
      confirmLabel: "Stop importing",
      danger: true,
    });
    if (isSure) cancel.mutate({ id: report.id });
  };

  return (
    <Screen
      back
      title="Importing voters"
      emphasis="voters"
      subtitle={report.name}
      footer={
        <Button
          variant="secondary"
          label="Cancel import"
          busy={cancel.isPending}
          onPress={askToCancel}
        />
      }
    >
      {isOffline && (
        <Banner
          tone="caution"
          message="The server cannot be reached just now. The import carries on, or resumes when it is back."
        />
      )}
      {cancel.error && (
        <Banner tone="error" message={errorMessage(cancel.error)} />
      )}
      <Card>
        <Text variant="strong">
          {percent}% · {counted(report.rowsRead, "row")} read
        </Text>
        <ProgressBar label="Import" value={percent} total={100} />
        <TallyStats tally={report.tally} />
      </Card>
      <Text tone="muted">
        You can leave this screen. The import goes on, and callers can keep
        working.
      </Text>
    </Screen>
  );
}
