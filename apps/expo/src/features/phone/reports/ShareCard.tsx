// A question or a breakdown as bars, each with its count and share.
import type { ReactElement } from "react";

import { BarChart, Card, Column, Text } from "~/components/ui";
import { countWithRate } from "./rates";

interface ShareCardProps {
  title: string;
  detail: string;
  total: number;
  shares: { label: string; count: number }[];
}

export function ShareCard({
  title,
  detail,
  total,
  shares,
}: ShareCardProps): ReactElement {
  const bars = shares.map(({ label, count }) => ({
    key: label,
    label,
    value: count,
    display: countWithRate(count, total),
  }));
  return (
    <Card>
      <Column gap="none">
        <Text variant="strong" level={3}>
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </Column>
      {total > 0 && bars.length > 0 && (
        <BarChart label={title} bars={bars} total={total} />
      )}
    </Card>
  );
}
