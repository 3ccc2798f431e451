// The campaign's elections, and which of them is current.
import type { ReactElement } from "react";
import { useState } from "react";
import { View } from "react-native";
import { useMutation, useQuery } from "@tanstack/react-query";

import {
  readTypedDate,
  withDateSlashes,
} from "@field/rules/platform/typed-date";
import type { Election } from "@field/validators/voters/elections";

import { FormSheet } from "~/components/FormSheet";
import {
  Banner,
  Card,
  confirm,
  IconButton,
  ListRow,
  QueryView,
  Screen,
  Select,
  Text,
  toastError,
} from "~/components/ui";
import { api, queryClient, trpc } from "~/lib/api";
import { formatDate } from "~/lib/format";

/** Who has already voted is part of most counts in the app. */
const refreshEverything = (): Promise<void> => queryClient.invalidateQueries();

async function remove({ id, name }: Election): Promise<void> {
  if (
    await confirm({
      title: `Delete ${name}?`,
      confirmLabel: "Delete",
      danger: true,
    })
  )
    await api.elections.remove
      .mutate({ id })
      .then(refreshEverything, toastError);
}

export function ElectionsScreen(): ReactElement {
  const query = useQuery(trpc.elections.list.queryOptions());
  const [editing, setEditing] = useState<Partial<Election> | null>(null);
  return (
    <Screen
      back="/import"
      title="Elections"
      mainAction={{
        label: "Add an election",
        icon: "plus",
        onPress: () => setEditing({}),
      }}
    >
      <QueryView query={query}>
        {({ elections }) =>
          elections.length === 0 ? (
            <Text tone="muted">
              Add the election that you are running in. Past ones come with your
              voters' history.
            </Text>
          ) : (
            <>
              <CurrentChoice elections={elections} onEdit={setEditing} />
              <Card>
                <View>
                  {elections.map((election) => (
                    <ListRow
                      key={election.id}
                      title={election.name}
                      subtitle={`${election.isDateExact ? formatDate(election.date) : "Day not known"}${election.current ? " · Current" : ""}`}
                      onPress={() => setEditing(election)}
                      trailing={
                        <IconButton
                          icon="trash-2"
                          label={`Delete ${election.name}`}
                          onPress={() => remove(election)}
                        />
                      }
                    />
                  ))}
                </View>
              </Card>
            </>
          )
        }
      </QueryView>
      {editing && (
        <ElectionSheet election={editing} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}

function CurrentChoice({
  elections,
  onEdit,
}: {
  elections: Election[];
  onEdit: (election: Election) => void;
}): ReactElement {
  const current = elections.find(({ current }) => current);
  const choose = useMutation(
    trpc.elections.choose.mutationOptions({
      onSuccess: refreshEverything,
      onError: toastError,
    }),
  );
  return (
    <>
      {current && !current.isDateExact && (
        <Banner
          tone="caution"
          message="Say which election your ballots so far are for. One that you add starts with none."
          action={{ label: "Set its date", onPress: () => onEdit(current) }}
        />
      )}
      <Select
        label="Current election"
        hint="Whoever has voted in it is left out of calls and doors."
        disabled={choose.isPending}
        options={[
          { value: "", label: "The next by date" },
          ...elections.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={current?.isChosen ? current.id : ""}
        onChange={(id) => choose.mutate({ id: id || null })}
      />
    </>
  );
}

function ElectionSheet({
  election: { id, name, date, isDateExact },
  onClose,
}: {
  election: Partial<Election>;
  onClose: () => void;
}): ReactElement {
  return (
    <FormSheet
      title={id ? "Edit the election" : "Add an election"}
      saveLabel="Save"
      fields={{
        name: { label: "Name", initial: name },
        date: {
          label: "Election day",
          initial: date && isDateExact ? withDateSlashes(date) : "",
          placeholder: "MM/DD/YYYY",
          inputMode: "numeric",
          format: withDateSlashes,
        },
      }}
      save={(typed) => {
        const form = {
          name: typed.name,
          date: readTypedDate(typed.date) ?? "",
        };
        return id
          ? api.elections.update.mutate({ id, ...form })
          : api.elections.create.mutate(form);
      }}
      onSaved={refreshEverything}
      onClose={onClose}
    />
  );
}
