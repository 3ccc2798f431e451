import type { ReactElement, ReactNode } from "react";

import { counted } from "@field/rules/platform/wording";
import type { ShownChange } from "@field/validators/map/lists";

import { Column, Row, Section, Stat, Text } from "~/components/ui";
import { VoterRow } from "~/features/voters/records";

interface ListChangeProps {
  change: ShownChange;
  isPreview?: boolean;
  onOpenVoter: () => void;
  /** Between the figures and the voters. */
  children?: ReactNode;
}

const WORDS = {
  preview: { count: "Afterwards", came: "Will come", went: "Will go" },
  done: { count: "In the list", came: "Came", went: "Went" },
};

/** Who comes and goes in a refresh. */
export function ListChange({
  change,
  isPreview,
  onOpenVoter,
  children,
}: ListChangeProps): ReactElement {
  const words = WORDS[isPreview ? "preview" : "done"];
  return (
    <>
      <Row wrap gap="md">
        <Stat label={words.came} value={change.came.count} />
        <Stat label={words.went} value={change.went.count} />
        <Stat label={words.count} value={change.count} />
      </Row>
      {children}
      {(["went", "came"] as const).map((way) => {
        const { count, voters } = change[way];
        return (
          count > 0 && (
            <Section key={way} label={words[way]}>
              <Column gap="none">
                {voters.map((voter) => (
                  <VoterRow key={voter.id} voter={voter} onOpen={onOpenVoter} />
                ))}
              </Column>
              {count > voters.length && (
                <Text tone="muted">
                  And {counted(count - voters.length, "other")}.
                </Text>
              )}
            </Section>
          )
        );
      })}
    </>
  );
}
