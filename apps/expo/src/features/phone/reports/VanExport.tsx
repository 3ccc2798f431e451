// Makes files for VAN's bulk upload, and lists the earlier ones and what they leave out.
import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";

import { counted } from "@field/rules/platform/wording";
import { VAN_RESULT_NAME_LENGTH } from "@field/validators/phone/report-options";
import type { PhoneOutcome } from "@field/validators/platform/outcomes";
import {
  OUTCOME_WORDS,
  PHONE_OUTCOMES,
} from "@field/validators/platform/outcomes";

import { DownloadButton } from "~/components/DownloadButton";
import {
  Banner,
  Button,
  Field,
  ListRow,
  QueryView,
  Section,
  Text,
  Toggle,
} from "~/components/ui";
import { api, errorMessage, trpc } from "~/lib/api";
import { formatDateTime } from "~/lib/format";
import { saveDownload } from "~/platform/files";

export function VanExport({
  id,
  name,
}: {
  id: string;
  name: string;
}): ReactElement {
  const status = useQuery(trpc.phoneReports.vanStatus.queryOptions({ id }));
  const [isRenaming, setRenaming] = useState(false);
  const [renamed, setRenamed] = useState<Partial<Record<PhoneOutcome, string>>>(
    {},
  );
  const isBlank = (text?: string) => text?.trim() === "";
  const make = useMutation({
    mutationFn: async () => {
      const file = await api.phoneReports.makeVanFile.mutate({
        id,
        resultNames: renamed,
      });
      await saveDownload(`/van-files/${file.id}`, `${name} for VAN.csv`);
    },
    onSettled: () => status.refetch(),
  });
  return (
    <QueryView query={status}>
      {({ ready, withoutVanId, changed, resultNames, files }) => (
        <>
          <Text tone="muted">
            Each call goes into one file only, so uploading every file once adds
            no duplicates. In VAN, choose the database that the list came from
            and map the columns by hand.
          </Text>
          {ready > 0 && (
            <Toggle
              label="Change result names"
              hint="They must match your committee's names in VAN."
              value={isRenaming}
              onChange={setRenaming}
            />
          )}
          {ready > 0 &&
            isRenaming &&
            PHONE_OUTCOMES.map((outcome) => (
              <Field
                key={outcome}
                label={OUTCOME_WORDS[outcome]}
                value={renamed[outcome] ?? resultNames[outcome]}
                maxLength={VAN_RESULT_NAME_LENGTH}
                error={
                  isBlank(renamed[outcome])
                    ? "Enter the result's name in VAN."
                    : undefined
                }
                onChangeText={(text) =>
                  setRenamed({ ...renamed, [outcome]: text })
                }
              />
            ))}
          {make.error && (
            <Banner tone="error" message={errorMessage(make.error)} />
          )}
          {ready > 0 ? (
            <Button
              label={`Export ${counted(ready, "new call")}`}
              busy={make.isPending}
              disabled={Object.values(renamed).some(isBlank)}
              onPress={make.mutate}
            />
          ) : (
            <Banner message="There are no new calls to export." />
          )}
          {withoutVanId + changed > 0 && (
            <Section label="Left out">
              {withoutVanId > 0 && (
                <Text variant="small">
                  {counted(withoutVanId, "call")} to voters with no VANID.
                </Text>
              )}
              {changed > 0 && (
                <Text variant="small">
                  {counted(changed, "call")} undone or corrected after export,
                  to fix in VAN by hand.
                </Text>
              )}
              <DownloadButton
                label="Download the left-out calls"
                path={`/phone-assignments/${id}/van-left-out`}
                fileName={`${name} left out of VAN.csv`}
              />
            </Section>
          )}
          {files.length > 0 && (
            <Section label="Earlier files">
              {files.map((file) => (
                <ListRow
                  key={file.id}
                  title={counted(file.count, "call")}
                  subtitle={formatDateTime(file.createdAt)}
                  trailing={
                    <DownloadButton
                      label="Download"
                      path={`/van-files/${file.id}`}
                      fileName={`${name} for VAN.csv`}
                    />
                  }
                />
              ))}
            </Section>
          )}
        </>
      )}
    </QueryView>
  );
}
