// Voters that this source's last file listed and this one does not.
import type { ReactElement } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";

import { counted } from "@field/rules/platform/wording";

import {
  Banner,
  Button,
  Card,
  QueryView,
  Section,
  Text,
} from "~/components/ui";
import { errorMessage, queryClient, trpc } from "~/lib/api";
import { VoterRow } from "../../records";

export function MissingVoters({ id }: { id: string }): ReactElement {
  const query = useQuery(trpc.imports.missing.queryOptions({ id }));
  const makeInactive = useMutation(
    trpc.imports.makeMissingInactive.mutationOptions({
      onSuccess: () => queryClient.invalidateQueries(),
    }),
  );
  return (
    <Section label="Missing from this file">
      <QueryView query={query}>
        {({ count, voters }) =>
          count === 0 ? (
            <Text tone="muted">
              They are all inactive now, or back in a later file.
            </Text>
          ) : (
            <Card>
              <Text tone="muted">
                The last file from this source had these voters, so they may
                have moved away or left the rolls. Inactive voters leave every
                list, and return if this source lists them again.
              </Text>
              {makeInactive.error && (
                <Banner
                  tone="error"
                  message={errorMessage(makeInactive.error)}
                />
              )}
              <Button
                variant="secondary"
                label={`Make ${counted(count, "voter")} inactive`}
                busy={makeInactive.isPending}
                onPress={() => makeInactive.mutate({ id })}
              />
              {voters.map((voter) => (
                <VoterRow key={voter.id} voter={voter} />
              ))}
              {count > voters.length && (
                <Text variant="small" tone="muted">
                  And {counted(count - voters.length, "more voter")}.
                </Text>
              )}
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}
