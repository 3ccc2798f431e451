import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";

import { counted } from "@field/rules/platform/wording";
import { MAP_LIMITS } from "@field/validators/map/map-options";

import {
  Button,
  Chip,
  ChipRow,
  Column,
  confirm,
  Field,
  Sheet,
  Text,
  toast,
} from "~/components/ui";
import { refetchVoters } from "~/features/voters/records";
import { api, errorMessage, trpc } from "~/lib/api";

interface TagSheetProps {
  title: string;
  whom: { voterId: string } | { listId: string };
  onClose: () => void;
}

/** Puts a new or existing tag on a voter or a whole list, or takes one off a list. */
export function TagSheet({
  title,
  whom,
  onClose,
}: TagSheetProps): ReactElement {
  const [tag, setTag] = useState("");
  const change = useMutation({
    mutationFn: (how: "add" | "remove") =>
      api.tags[how].mutate({ tag, ...whom }),
    onSuccess: async (done, how) => {
      await refetchVoters();
      onClose();
      toast(
        `${counted(done.changed, "voter")} ${how === "add" ? "gained" : "lost"} the tag “${done.tag}”.`,
      );
    },
  });
  // A large list takes a while, and the tag's count shows how far it has got.
  const refetchInterval = change.isPending && 1_000;
  const inUse =
    useQuery(trpc.tags.list.queryOptions(undefined, { refetchInterval })).data
      ?.tags ?? [];
  const tagged = inUse.find(
    (each) => each.tag.toLowerCase() === tag.trim().toLowerCase(),
  );
  const remove = async () => {
    const agreed = await confirm({
      title: `Take “${tag}” off everyone on this list?`,
      confirmLabel: "Take it off",
      danger: true,
    });
    if (agreed) change.mutate("remove");
  };
  const footer = (
    <Column gap="sm">
      {"listId" in whom && change.isPending && tagged && (
        <Text variant="small" tone="muted" role="status">
          Now on {counted(tagged.count, "voter")}…
        </Text>
      )}
      <Button
        label="Add tag"
        busy={change.isPending}
        onPress={() => change.mutate("add")}
      />
      {"listId" in whom && tagged && (
        <Button label="Remove tag" variant="link" onPress={remove} />
      )}
    </Column>
  );
  return (
    <Sheet open title={title} onClose={onClose} footer={footer}>
      <Field
        label="Tag"
        placeholder="Yard sign"
        value={tag}
        maxLength={MAP_LIMITS.tagLength}
        error={change.error ? errorMessage(change.error) : undefined}
        onChangeText={setTag}
        onSubmitEditing={() => change.mutate("add")}
      />
      <ChipRow label="Tags in use">
        {inUse.map((each) => (
          <Chip
            key={each.tag}
            role="radio"
            label={each.tag}
            selected={each.tag === tag}
            onPress={() => setTag(each.tag)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
