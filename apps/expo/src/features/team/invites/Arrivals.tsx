// Who has joined on an invite, newest first, kept up to date.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useQuery } from "@tanstack/react-query";

import { counted } from "@field/rules/platform/wording";

import { Avatar, Banner, QueryView, Row, Text } from "~/components/ui";
import { trpc } from "~/lib/api";
import { following } from "~/lib/use-live";
import { corner, palette, space, tint } from "~/styles";

export function Arrivals({ inviteId }: { inviteId: string }): ReactElement {
  const arrivals = useQuery(
    trpc.invites.arrivals.queryOptions({ id: inviteId }, following("members")),
  );
  return (
    <QueryView query={arrivals}>
      {({ joined, newest }) => (
        <>
          <Text variant="title" role="status">
            {joined
              ? `${counted(joined, "person has", "people have")} joined`
              : "Be the first to join"}
          </Text>
          {arrivals.isError && (
            <Banner
              tone="caution"
              message="Can't reach the server. Trying again…"
            />
          )}
          {joined === 0 && (
            <Text variant="large" tone="muted">
              Scan, type your name, and you are in. Names appear here as people
              arrive.
            </Text>
          )}
          <Row wrap>
            {newest.map(({ id, displayName }, index) => (
              <Row
                key={id}
                style={[styles.person, index === 0 && styles.latest]}
              >
                <Avatar name={displayName} size={36} />
                <Text variant="large" numberOfLines={1} style={styles.name}>
                  {displayName}
                </Text>
              </Row>
            ))}
          </Row>
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  person: {
    maxWidth: "100%",
    padding: space.xs,
    paddingRight: space.md,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.lineFaint,
  },
  latest: { borderColor: palette.good, backgroundColor: tint(palette.good) },
  name: { flexShrink: 1 },
});
