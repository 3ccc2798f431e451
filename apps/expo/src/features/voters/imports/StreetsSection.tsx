// The counties whose streets are loaded or wanted, and both ways to add them.
import type { ReactElement } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";

import { counted } from "@field/rules/platform/wording";

import {
  Banner,
  Button,
  Card,
  ListRow,
  QueryView,
  Section,
  Text,
  toast,
} from "~/components/ui";
import type { RouterOutputs } from "~/lib/api";
import { errorMessage, queryClient, trpc } from "~/lib/api";
import { UploadControl } from "./UploadControl";
import { useUpload } from "./use-upload";

type County = RouterOutputs["streets"]["list"]["counties"][number];

function announce({
  county,
  placed,
}: RouterOutputs["streets"]["upload"]): Promise<void> {
  toast(
    `Added the streets of ${county.name}${placed > 0 ? ` and placed ${counted(placed, "voter")}` : ""}`,
  );
  return queryClient.invalidateQueries();
}

function standing({ loaded, zipOnly }: County): string {
  const waiting = `${counted(zipOnly, "voter")} placed only by ZIP area`;
  if (!loaded) return waiting;
  return zipOnly > 0 ? `Streets added · ${waiting}` : "Streets added";
}

export function StreetsSection(): ReactElement {
  const list = useQuery(trpc.streets.list.queryOptions());
  const fromCensus = useMutation(
    trpc.streets.fetch.mutationOptions({ onSuccess: announce }),
  );
  const upload = useUpload({
    path: "/streets",
    extensions: [".zip"],
    onDone: announce,
  });

  return (
    <Section label="Streets">
      <Card>
        <Text tone="muted">
          A county's Census streets put each voter at their door. Without them,
          voters sit at the middle of their ZIP area: fine for calls, but not
          for knocking.
        </Text>
        <QueryView query={list}>
          {({ counties }) =>
            counties.map((county) => (
              <ListRow
                key={county.fips}
                icon={county.loaded ? "check-circle" : "map-pin"}
                title={`${county.name}, ${county.state}`}
                subtitle={standing(county)}
                trailing={
                  !county.loaded && (
                    <Button
                      compact
                      variant="secondary"
                      label="Add"
                      aria-label={`Add the streets of ${county.name}`}
                      busy={
                        fromCensus.isPending &&
                        fromCensus.variables.fips === county.fips
                      }
                      disabled={fromCensus.isPending}
                      onPress={() => fromCensus.mutate({ fips: county.fips })}
                    />
                  )
                }
              />
            ))
          }
        </QueryView>
        {fromCensus.error && (
          <Banner
            tone="error"
            message={errorMessage(fromCensus.error)}
            onDismiss={fromCensus.reset}
          />
        )}
        <UploadControl
          upload={upload}
          variant="secondary"
          label="Upload a streets file"
        />
        <Text variant="caption" tone="muted">
          A Census address range file, named like tl_2025_12113_addrfeat.zip.
        </Text>
      </Card>
    </Section>
  );
}
