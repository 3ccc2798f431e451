// What became of a file's rows, and what to do next.
import type { ReactElement } from "react";
import { router } from "expo-router";

import { Banner, Button, Card, Screen, Text } from "~/components/ui";
import type { RouterOutputs } from "~/lib/api";
import { StreetsSection } from "../StreetsSection";
import { Conflicts } from "./Conflicts";
import { MissingVoters } from "./MissingVoters";
import { RejectedRows } from "./RejectedRows";
import { tallyNotes } from "./tally-notes";
import { TallyStats } from "./TallyStats";
import { UndoButton } from "./Undo";

export function ReportView({
  report,
}: {
  report: RouterOutputs["imports"]["get"];
}): ReactElement {
  const { id, tally, message } = report;
  const ending = report.status === "done" ? "finished" : "stopped";
  const next =
    tally.created + tally.updated > 0
      ? { label: "See voters on the map", onPress: () => router.push("/map") }
      : {
          label: "Choose another file",
          onPress: () => router.navigate("/import"),
        };

  return (
    <Screen
      back
      title={`Import ${ending}`}
      emphasis={ending}
      subtitle={report.name}
      footer={<Button {...next} />}
    >
      {message ? (
        <Banner
          tone="caution"
          message={`${message} The voters below were saved; importing the file again makes no duplicates.`}
        />
      ) : null}
      <Card>
        <TallyStats tally={tally} />
        {tallyNotes(tally).map((note) => (
          <Text key={note} variant="small" tone="muted">
            {note}
          </Text>
        ))}
        {report.canUndo && <UndoButton id={id} />}
      </Card>
      {tally.conflicts > 0 && <Conflicts id={id} count={tally.conflicts} />}
      {tally.missing > 0 && <MissingVoters id={id} />}
      {tally.placedByZip > 0 && <StreetsSection />}
      {tally.rejected > 0 && <RejectedRows report={report} />}
    </Screen>
  );
}
