import type { ReactElement } from "react";
import { useState } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { progressText } from "@field/rules/map/area-table";

import {
  Button,
  Card,
  Column,
  ListRow,
  QueryView,
  Row,
  Section,
  Text,
  toastError,
} from "~/components/ui";
import { PLAN_TOPICS } from "~/features/map/list-builder";
import { trpc } from "~/lib/api";
import { useMember } from "~/lib/session";
import { useLive } from "~/lib/use-live";
import { printPage } from "~/platform/print";
import type { Whom } from "./report-figures";
import {
  bankLine,
  deviceTimeZone,
  NO_DRY_BANKS,
  noAreasLine,
  reportDate,
} from "./report-figures";
import { reportPage } from "./report-page";
import { DaysCard, PaceCard, StandingTiles } from "./ReportCards";
import { VotersBehind } from "./VotersBehind";

interface WarningsProps {
  label: string;
  whenEmpty: string;
  rows: { id: string; title: string; subtitle: string; onPress: () => void }[];
}

function Warnings({ label, whenEmpty, rows }: WarningsProps) {
  return (
    <Section label={label}>
      {rows.length === 0 ? (
        <Text tone="muted">{whenEmpty}</Text>
      ) : (
        <Card rows>
          {rows.map(({ id, ...row }, at) => (
            <ListRow key={id} {...row} divider={at < rows.length - 1} />
          ))}
        </Card>
      )}
    </Section>
  );
}

/** Where the race stands, on an organizer's Home. There is none until the campaign has voters. */
export function MorningReport(): ReactElement {
  const { campaignName } = useMember();
  const [whom, setWhom] = useState<Whom>();
  const query = useQuery(
    trpc.morning.report.queryOptions(
      { timeZone: deviceTimeZone() },
      useLive(...PLAN_TOPICS, "followUps", "assignments"),
    ),
  );
  return (
    <QueryView query={query}>
      {(report) =>
        report.voters > 0 && (
          <>
            <Row spread wrap>
              <Column gap="none" style={{ flexShrink: 1 }}>
                <Text variant="heading" level={2}>
                  Morning report
                </Text>
                <Text variant="small" tone="muted">
                  {reportDate(report)}
                </Text>
              </Column>
              <Button
                label="Print"
                icon="printer"
                variant="secondary"
                compact
                onPress={() =>
                  printPage(reportPage(report, campaignName)).catch(toastError)
                }
              />
            </Row>
            <PaceCard report={report} />
            <StandingTiles report={report} onOpen={setWhom} />
            <Section label="The last two days">
              <DaysCard report={report} onOpen={setWhom} />
            </Section>
            <Warnings
              label="Phone banks running dry"
              whenEmpty={NO_DRY_BANKS}
              rows={report.dryBanks.map((bank) => ({
                id: bank.id,
                title: bank.name,
                subtitle: bankLine(bank),
                onPress: () => router.push(`/calls/${bank.id}`),
              }))}
            />
            <Warnings
              label="Areas falling behind"
              whenEmpty={noAreasLine(report)}
              rows={report.areasBehind.map((area) => ({
                id: area.id,
                title: area.name,
                subtitle: progressText(area),
                onPress: () =>
                  setWhom({
                    title: area.name,
                    filters: { areaIds: [area.id] },
                  }),
              }))}
            />
            {whom && (
              <VotersBehind whom={whom} onClose={() => setWhom(undefined)} />
            )}
          </>
        )
      }
    </QueryView>
  );
}
