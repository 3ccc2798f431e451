// Where an import starts: pick a file, reopen an earlier one, or add streets.
import type { ReactElement } from "react";
import { router } from "expo-router";

import { Card, Screen, Section, Text, TwoPane } from "~/components/ui";
import type { RouterOutputs } from "~/lib/api";
import { queryClient, trpc } from "~/lib/api";
import { useMember } from "~/lib/session";
import { CurrentElectionSection } from "../elections/CurrentElectionSection";
import { PracticeFiles } from "./PracticeFiles";
import { RecentImports } from "./RecentImports";
import { StreetsSection } from "./StreetsSection";
import { UploadControl } from "./UploadControl";
import { useUpload } from "./use-upload";

const TABLE_FILES = [".csv", ".txt", ".tsv", ".tab", ".xlsx", ".xls", ".zip"];

export function ImportScreen(): ReactElement {
  const { isSample } = useMember();
  const upload = useUpload<RouterOutputs["imports"]["upload"]>({
    path: "/imports",
    extensions: TABLE_FILES,
    onDone: ({ id }) => {
      void queryClient.invalidateQueries(trpc.imports.list.pathFilter());
      router.push(`/import/${id}`);
    },
  });

  return (
    <Screen title="Import voters" emphasis="voters" width="wide">
      <TwoPane
        left={
          <>
            <Section label="Voter file">
              <Card>
                <Text tone="muted">
                  A file from your state, VAN or a vendor, just as it came: CSV,
                  text, Excel or zip. You check the columns before anything is
                  saved.
                </Text>
                <UploadControl upload={upload} label="Choose a voter file" />
                <Text variant="caption" tone="muted">
                  To add phones, scores or vote history later, a file needs only
                  the voter ID. Absentee and early-vote files go here too.
                </Text>
              </Card>
            </Section>
            <RecentImports />
          </>
        }
        right={
          <>
            <CurrentElectionSection />
            <StreetsSection />
            {isSample && <PracticeFiles />}
          </>
        }
      />
    </Screen>
  );
}
