// Everything that a phone bank's calls add up to, kept current.
import type { ReactElement } from "react";
import { useState } from "react";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { REPORT_STEPS } from "@field/validators/phone/report-options";
import type { ReportStep } from "@field/validators/phone/report-options";

import { Chip, ChipRow, EmptyState, QueryView, Section } from "~/components/ui";
import { trpc } from "~/lib/api";
import { useLive } from "~/lib/use-live";
import { Answers } from "./Answers";
import { Breakdown } from "./Breakdown";
import { Trends } from "./Trends";

export function CallReport({ id }: { id: string }): ReactElement {
  const [step, setStep] = useState<ReportStep>();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const query = useQuery(
    trpc.phoneReports.detail.queryOptions(
      { id, timeZone, step },
      { ...useLive("attempts", "voters"), placeholderData: keepPreviousData },
    ),
  );
  return (
    <QueryView query={query}>
      {(report) =>
        report.totals.dials === 0 ? (
          <EmptyState
            icon="bar-chart-2"
            title="No calls yet"
            message="Charts and answers appear with the first result. Assign callers, or start calling yourself."
          />
        ) : (
          <>
            <Section
              label="Over time"
              action={
                <ChipRow label="Over time">
                  {REPORT_STEPS.map((value) => (
                    <Chip
                      key={value}
                      role="radio"
                      label={`By ${value}`}
                      selected={value === (step ?? report.step)}
                      onPress={() => setStep(value)}
                    />
                  ))}
                </ChipRow>
              }
            >
              <Trends report={report} />
            </Section>
            <Answers report={report} />
            <Breakdown report={report} />
          </>
        )
      }
    </QueryView>
  );
}
