// Each rejected row with its reason, and the two ways to get them in after all.
import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";

import { counted } from "@field/rules/platform/wording";

import { DownloadButton } from "~/components/DownloadButton";
import { Banner, Card, ListRow, Section, Text } from "~/components/ui";
import type { RouterOutputs } from "~/lib/api";
import { errorMessage, queryClient, trpc } from "~/lib/api";

export function RejectedRows({
  report,
}: {
  report: RouterOutputs["imports"]["get"];
}): ReactElement {
  const { id, rejected, tally } = report;
  const keep = useMutation(
    trpc.imports.keepByZip.mutationOptions({
      onSuccess: () => queryClient.invalidateQueries(trpc.imports.pathFilter()),
    }),
  );

  return (
    <Section label="Rejected rows">
      {tally.unknownStreet > 0 && report.status === "done" && (
        <Banner
          title={`${counted(tally.unknownStreet, "address", "addresses")} on no known street`}
          message="New streets are often missing from the Census. Kept by ZIP area, these voters can still be phoned."
          action={{
            label: "Keep by ZIP area",
            onPress: () => keep.isPending || keep.mutate({ id }),
          }}
        />
      )}
      {keep.error && <Banner tone="error" message={errorMessage(keep.error)} />}
      <Card>
        <Text tone="muted">
          Download these rows, fix them in a spreadsheet and import that file.
        </Text>
        <DownloadButton
          label="Download rejected rows"
          path={`/imports/${id}/rejected`}
          fileName="rejected-rows.csv"
        />
        {rejected.map(({ row, reason }, at) => (
          <ListRow
            key={at}
            title={`Row ${row}`}
            subtitle={reason}
            divider={at < rejected.length - 1}
          />
        ))}
        {tally.rejected > rejected.length && (
          <Text variant="small" tone="muted">
            And {counted(tally.rejected - rejected.length, "more row")}, in the
            download.
          </Text>
        )}
      </Card>
    </Section>
  );
}
