// The first five rows as the import will read them, without the fields that none of them has.
import type { ReactElement } from "react";

import { formatPhone } from "@field/rules/platform/format-phone";
import { PLAIN_FIELDS, VOTER_FIELDS } from "@field/rules/voters/voter-fields";
import { BALLOT_LABELS } from "@field/validators/voters/ballot-options";

import { Card, DataTable, Section, Text } from "~/components/ui";
import type { Review } from "./use-review";

type Row = Review["preview"][number];

const joined = (...parts: (string | null | undefined)[]): string =>
  parts.filter(Boolean).join(" ");

const COLUMNS: {
  title: string;
  width?: number;
  cell: (row: Row) => string | number | null;
}[] = [
  {
    title: "Name",
    width: 140,
    cell: (row) => joined(row.firstName, row.lastName),
  },
  {
    title: "Ballot",
    cell: ({ ballot }) =>
      ballot && (ballot === "unknown" ? "Unknown" : BALLOT_LABELS[ballot]),
  },
  { title: "Left out", cell: (row) => row.leftOut },
  {
    title: "Address",
    width: 180,
    cell: (row) => joined(row.address, row.unit),
  },
  { title: "Town, ZIP", cell: (row) => joined(row.city, row.zip) },
  { title: "Born", cell: (row) => row.born },
  {
    title: "Phone",
    width: 130,
    cell: (row) => row.phones.map(formatPhone).join("\n"),
  },
  ...PLAIN_FIELDS.map((name) => ({
    title: VOTER_FIELDS[name].label,
    cell: (row: Row) => row[name] ?? null,
  })),
  { title: "Already voted", cell: (row) => (row.alreadyVoted ? "Yes" : null) },
  { title: "Voter ID", width: 130, cell: (row) => row.externalId ?? null },
  { title: "Counted vote", width: 150, cell: (row) => row.vote },
];

export function PreviewTable({ rows }: { rows: Row[] }): ReactElement {
  const columns = COLUMNS.filter(({ cell }) =>
    rows.some((row) => (cell(row) ?? "") !== ""),
  );
  return (
    <Section label="Preview">
      <Card>
        {columns.length > 0 ? (
          <DataTable
            label="The first rows"
            columns={columns}
            rows={rows}
            rowKey={(_, at) => at}
          />
        ) : (
          <Text tone="muted">Choose columns to see the first rows here.</Text>
        )}
      </Card>
    </Section>
  );
}
