// The Donors tab: what has been raised, and a search of who gave it.
import type { ReactElement } from "react";
import { useState } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { formatMoney } from "@field/rules/fundraising/money";
import { counted } from "@field/rules/platform/wording";
import type { DonorFilters } from "@field/validators/fundraising/donors";

import {
  Banner,
  Button,
  Card,
  EmptyState,
  QueryView,
  Row,
  Screen,
  Stat,
  TwoPane,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { ConnectionNotices } from "../integrations/ConnectionNotices";
import { DonorSheet } from "./forms/DonorSheet";
import { ImportSheet } from "./forms/ImportSheet";
import { DonorResults } from "./search/DonorResults";
import { DonorSearchFields } from "./search/DonorSearchFields";

const openDonor = (id: string) => router.push(`/donors/${id}`);

export function DonorsScreen(): ReactElement {
  const [filters, setFilters] = useState<DonorFilters>({});
  const [sheet, setSheet] = useState<"add" | "import" | null>(null);
  const figures = useQuery(trpc.donors.figures.queryOptions());
  const toCheck = useQuery(trpc.donors.giftQuestions.queryOptions()).data
    ?.total;
  const startCallTime = () =>
    router.push({ pathname: "/call-time/new", params: { ...filters } });

  return (
    <Screen
      width="wide"
      title="Your donors"
      emphasis="donors"
      // Always there: appearing late, it would push the other actions from under the pointer.
      mainAction={{
        icon: "phone",
        label: "Start call time",
        disabled: !figures.data?.donors,
        onPress: startCallTime,
      }}
      actions={
        <>
          <Button
            compact
            variant="secondary"
            label="Add donor"
            onPress={() => setSheet("add")}
          />
          <Button
            compact
            variant="secondary"
            label="Import"
            onPress={() => setSheet("import")}
          />
          <Button
            compact
            variant="secondary"
            label="Connections"
            onPress={() => router.push("/donors/connections")}
          />
        </>
      }
    >
      <ConnectionNotices />
      {!!toCheck && (
        <Banner
          tone="caution"
          message={`${counted(toCheck, "imported gift")} may be on file already, and will not count until checked.`}
          action={{ label: "Check", onPress: () => setSheet("import") }}
        />
      )}
      <QueryView query={figures}>
        {({ donors, raised, raisedInLast30Days }) =>
          donors ? (
            <TwoPane
              leftWidth={400}
              left={
                <>
                  <Card>
                    <Row wrap gap="md">
                      <Stat
                        label="Raised"
                        value={formatMoney(raised)}
                        testID="raised"
                      />
                      <Stat
                        label="In the last 30 days"
                        value={formatMoney(raisedInLast30Days)}
                      />
                    </Row>
                  </Card>
                  <DonorSearchFields filters={filters} onChange={setFilters} />
                </>
              }
              right={
                <DonorResults
                  filters={filters}
                  onPick={({ id }) => openDonor(id)}
                />
              }
            />
          ) : (
            <EmptyState
              icon="heart"
              title="No donors yet"
              message="Connect ActBlue, import a spreadsheet or add your first donor by hand."
              action={{
                label: "Connect ActBlue",
                onPress: () => router.push("/donors/connections"),
              }}
            />
          )
        }
      </QueryView>
      {sheet === "add" && (
        <DonorSheet onAdded={openDonor} onClose={() => setSheet(null)} />
      )}
      {sheet === "import" && <ImportSheet onClose={() => setSheet(null)} />}
    </Screen>
  );
}
