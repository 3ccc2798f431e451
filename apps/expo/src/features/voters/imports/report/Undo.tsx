// Taking an import back: the button, and the screen that follows it.
import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { counted } from "@field/rules/platform/wording";
import type { ImportReport } from "@field/validators/voters/imports";

import {
  Banner,
  Button,
  Card,
  confirm,
  ProgressBar,
  Screen,
  Text,
} from "~/components/ui";
import { errorMessage, queryClient, trpc } from "~/lib/api";

export function UndoButton({ id }: { id: string }): ReactElement {
  const undo = useMutation(
    trpc.imports.undo.mutationOptions({
      onSuccess: () => queryClient.invalidateQueries(trpc.imports.pathFilter()),
    }),
  );
  async function ask() {
    const isSure = await confirm({
      title: "Undo this import?",
      message:
        "What it changed is restored, and the voters that it added are removed, from lists and phone banks too. Corrections, anyone who has been contacted, and what later files say all stay.",
      confirmLabel: "Undo import",
      danger: true,
    });
    if (isSure) undo.mutate({ id });
  }
  return (
    <>
      {undo.error && <Banner tone="error" message={errorMessage(undo.error)} />}
      <Button
        variant="secondary"
        icon="rotate-ccw"
        label="Undo"
        busy={undo.isPending}
        onPress={ask}
      />
    </>
  );
}

export function UndoView({
  report: { name, status, progress, tally },
}: {
  report: ImportReport;
}): ReactElement {
  if (status === "undoing")
    return (
      <Screen back title="Undoing the import" emphasis="import" subtitle={name}>
        <Card>
          <ProgressBar
            label="Undo"
            value={Math.round(progress * 100)}
            total={100}
          />
        </Card>
        <Text tone="muted">
          You can leave this screen. Callers can keep working.
        </Text>
      </Screen>
    );
  return (
    <Screen
      back
      title="Import undone"
      emphasis="undone"
      subtitle={name}
      footer={
        <Button
          label="Choose another file"
          onPress={() => router.navigate("/import")}
        />
      }
    >
      <Card>
        <Text>What this file changed has been restored.</Text>
        {tally.created > 0 && (
          <Text>
            Removed {counted(tally.created - tally.spared, "voter")} that it had
            added.
          </Text>
        )}
        {tally.spared > 0 && (
          <Text>
            Kept {counted(tally.spared, "voter")} who had been contacted,
            corrected or listed by a later file.
          </Text>
        )}
      </Card>
    </Screen>
  );
}
