// The blocked numbers, each with where it came from, and a way to unblock it.
import type { ReactElement } from "react";
import { useState } from "react";
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
} from "@tanstack/react-query";

import { formatPhone } from "@field/rules/platform/format-phone";
import { counted } from "@field/rules/platform/wording";
import type { DoNotCallEntry } from "@field/validators/contacts/do-not-call";

import {
  Button,
  Column,
  confirm,
  EmptyState,
  ListRow,
  QueryView,
  SearchField,
  ShowMore,
  Text,
  toastError,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { formatDate } from "~/lib/format";
import { useSettled } from "~/lib/use-settled";
import { refreshBlocked } from "./refresh-blocked";

const SOURCE_WORDS = {
  call: "Asked on a call with",
  admin: "Added by",
  file: "Loaded by",
};

function describe({
  source,
  memberName,
  createdAt,
  note,
}: DoNotCallEntry): string {
  return [`${SOURCE_WORDS[source]} ${memberName}`, formatDate(createdAt), note]
    .filter(Boolean)
    .join(" · ");
}

export function BlockedNumbers(): ReactElement {
  const [typed, setTyped] = useState("");
  const search = useSettled(typed);
  const query = useInfiniteQuery(
    trpc.doNotCall.list.infiniteQueryOptions(
      { search },
      {
        placeholderData: keepPreviousData,
        getNextPageParam: (page) => page.nextCursor,
      },
    ),
  );
  const remove = useMutation(
    trpc.doNotCall.remove.mutationOptions({
      onSuccess: refreshBlocked,
      onError: toastError,
    }),
  );
  const unblock = async (phone: string) => {
    const isSure = await confirm({
      title: `Unblock ${formatPhone(phone)}?`,
      message:
        "Callers can be given this number again. The activity log records that you unblocked it.",
      confirmLabel: "Unblock",
      danger: true,
    });
    if (isSure) remove.mutate({ phone });
  };
  return (
    <>
      <SearchField
        label="Search by any digits"
        inputMode="tel"
        maxLength={40}
        value={typed}
        onChangeText={setTyped}
      />
      <QueryView query={query}>
        {({ pages }) => {
          const total = pages[0]?.total ?? 0;
          if (total === 0)
            return search ? (
              <EmptyState
                icon="search"
                title="No blocked number matches"
                message="Check the digits, or block the number."
              />
            ) : (
              <EmptyState
                icon="phone-off"
                title="No numbers are blocked"
                message="Voters who ask not to be called appear here. You can also add a number or load a file."
              />
            );
          return (
            <Column gap="none">
              <Text variant="small" tone="muted">
                {counted(total, "number")}
              </Text>
              {pages
                .flatMap((page) => page.entries)
                .map((entry) => (
                  <ListRow
                    key={entry.phone}
                    divider
                    title={formatPhone(entry.phone)}
                    subtitle={describe(entry)}
                    trailing={
                      <Button
                        compact
                        variant="link"
                        label="Unblock"
                        aria-label={`Unblock ${formatPhone(entry.phone)}`}
                        onPress={() => unblock(entry.phone)}
                      />
                    }
                  />
                ))}
              <ShowMore query={query} />
            </Column>
          );
        }}
      </QueryView>
    </>
  );
}
