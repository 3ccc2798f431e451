// An admin's first steps, until all are taken.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useQuery } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";

import {
  Button,
  Card,
  Icon,
  ListRow,
  ProgressBar,
  Section,
  Text,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { palette, space, TONE_COLORS } from "~/styles";

const STEPS = [
  {
    fact: "hasVoters",
    title: "Import voters",
    detail: "A CSV from your state or vendor",
    path: "/import",
  },
  {
    fact: "hasList",
    title: "Build a list",
    detail: "Tap precincts on the map, then filter",
    path: "/map",
  },
  {
    fact: "hasScript",
    title: "Write a script",
    detail: "What volunteers say and ask",
    path: "/scripts",
  },
  {
    fact: "hasAssignment",
    title: "Start a phone bank",
    detail: "A list and a script, in priority order",
    path: "/calls/new",
  },
  {
    fact: "hasVolunteers",
    title: "Invite volunteers",
    detail: "They join with a code and a name",
    path: "/team",
  },
] as const;

export function SetupChecklist(): ReactElement | null {
  const { data } = useQuery(
    trpc.assignments.setup.queryOptions(undefined, { enabled: useIsFocused() }),
  );
  const next = data && STEPS.find(({ fact }) => !data[fact]);
  if (!next) return null;
  const taken = STEPS.filter(({ fact }) => data[fact]).length;
  return (
    <Section label="Next steps">
      <Card style={styles.card}>
        <Text variant="small" tone="muted">
          {taken} of {STEPS.length} done
        </Text>
        <ProgressBar
          label="Campaign setup"
          value={taken}
          total={STEPS.length}
          color={palette.good}
        />
        {STEPS.map(({ fact, title, detail, path }) => (
          <ListRow
            key={fact}
            title={title}
            subtitle={data[fact] ? "Done" : detail}
            leading={
              <Icon
                name={data[fact] ? "check-circle" : "circle"}
                color={data[fact] ? TONE_COLORS.good : palette.muted}
              />
            }
            trailing={
              fact === next.fact && (
                <Button
                  label="Start"
                  aria-label="Start the next step"
                  compact
                  onPress={() => router.push(path)}
                />
              )
            }
            onPress={() => router.push(path)}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs } });
