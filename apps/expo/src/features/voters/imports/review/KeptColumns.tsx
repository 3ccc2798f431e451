// The columns that feed no voter field: each is kept, with its kind, unless it is unticked.
import type { ReactElement } from "react";
import { useState } from "react";
import { View } from "react-native";

import { KEPT_KINDS } from "@field/validators/voters/import-fields";
import type { KeptKind } from "@field/validators/voters/import-fields";

import {
  Button,
  Card,
  CheckRow,
  Row,
  Section,
  Sheet,
  Text,
} from "~/components/ui";
import type { Review } from "./use-review";

interface KeptColumnsProps {
  review: Review;
  /** Null leaves a column out. */
  onKeep: (kinds: Record<string, KeptKind | null>) => void;
}

const KINDS: Record<KeptKind, { label: string; hint: string }> = {
  choice: {
    label: "Choice",
    hint: "A few values that repeat, such as a district",
  },
  number: { label: "Number", hint: "Filters by range, and can order calls" },
  date: { label: "Date", hint: "Filters by range" },
  text: {
    label: "Text",
    hint: "Differs for each voter, such as an email address",
  },
};
const SHOWN_AT_FIRST = 8;

export function KeptColumns({
  review,
  onKeep,
}: KeptColumnsProps): ReactElement | null {
  const [showsAll, setShowsAll] = useState(false);
  const [open, setOpen] = useState<string | null>(null);
  const { keepable, withheld } = review;
  if (keepable.length + withheld.length === 0) return null;
  const kept = new Map(
    review.choices.kept?.map(({ column, kind }) => [column, kind]),
  );
  const shown = showsAll ? keepable : keepable.slice(0, SHOWN_AT_FIRST);

  return (
    <Section label="Other columns to keep">
      <Card>
        <View>
          {shown.map(({ column, kind: proposed }) => {
            const kind = kept.get(column);
            return (
              <Row key={column}>
                <View style={{ flex: 1 }}>
                  <CheckRow
                    label={column}
                    hint={review.examples[review.columns.indexOf(column)]!.join(
                      " · ",
                    )}
                    checked={!!kind}
                    onChange={(keeps) =>
                      onKeep({ [column]: keeps ? proposed : null })
                    }
                  />
                </View>
                {kind && (
                  <Button
                    compact
                    variant="link"
                    label={KINDS[kind].label}
                    aria-label={`${column}: ${KINDS[kind].label}`}
                    onPress={() => setOpen(column)}
                  />
                )}
              </Row>
            );
          })}
        </View>
        {shown.length < keepable.length && (
          <Button
            variant="link"
            label={`Show all ${keepable.length} columns`}
            onPress={() => setShowsAll(true)}
          />
        )}
        {keepable.length > SHOWN_AT_FIRST && (
          <Button
            variant="link"
            label={kept.size > 0 ? "Untick all" : "Tick all"}
            onPress={() =>
              onKeep(
                Object.fromEntries(
                  keepable.map(({ column, kind }) => [
                    column,
                    kept.size > 0 ? null : kind,
                  ]),
                ),
              )
            }
          />
        )}
        {withheld.length > 0 && (
          <Text variant="small" tone="muted">
            Never stored, as possible Social Security or license numbers:{" "}
            {withheld.join(", ")}.
          </Text>
        )}
      </Card>
      {open !== null && (
        <Sheet open title={open} onClose={() => setOpen(null)}>
          <View role="radiogroup" aria-label="Kind">
            {KEPT_KINDS.map((kind) => (
              <CheckRow
                key={kind}
                role="radio"
                {...KINDS[kind]}
                checked={kind === kept.get(open)}
                onChange={() => {
                  onKeep({ [open]: kind });
                  setOpen(null);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Section>
  );
}
