import type { ReactElement } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";

import {
  Card,
  EmptyState,
  QueryView,
  Screen,
  Section,
  toastError,
  Toggle,
} from "~/components/ui";
import { trpc } from "~/lib/api";

export function KeptColumnsScreen(): ReactElement {
  const query = useQuery(trpc.fields.list.queryOptions());
  const show = useMutation(
    trpc.fields.show.mutationOptions({
      onSuccess: () => query.refetch(),
      onError: toastError,
    }),
  );
  return (
    <Screen
      title="Kept columns"
      emphasis="columns"
      subtitle="Volunteers see one only if you show it here, or a script names it."
      back="/lists"
    >
      <QueryView query={query}>
        {({ fields }) =>
          fields.length === 0 ? (
            <EmptyState
              icon="columns"
              title="No kept columns yet"
              message="Import a file with columns of its own, such as a polling place or a turnout score."
            />
          ) : (
            <Section label="Show to volunteers">
              <Card>
                {fields.map(({ key, label, isShown }) => (
                  <Toggle
                    key={key}
                    label={label}
                    value={isShown}
                    onChange={(next) => show.mutate({ key, isShown: next })}
                  />
                ))}
              </Card>
            </Section>
          )
        }
      </QueryView>
    </Screen>
  );
}
