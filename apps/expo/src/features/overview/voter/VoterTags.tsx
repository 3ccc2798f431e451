import type { ReactElement } from "react";
import { useState } from "react";

import { Chip, ChipRow, toast, toastError } from "~/components/ui";
import { TagSheet } from "~/features/map/tags";
import { refetchVoters } from "~/features/voters/records";
import { api } from "~/lib/api";

export function VoterTags({
  voterId,
  tags,
}: {
  voterId: string;
  tags: string[];
}): ReactElement {
  const [adding, setAdding] = useState(false);
  const remove = async (tag: string) => {
    await api.tags.remove.mutate({ tag, voterId });
    await refetchVoters();
    toast(`Removed the tag “${tag}”.`);
  };
  return (
    <>
      <ChipRow label="Tags">
        {tags.map((tag) => (
          <Chip
            key={tag}
            icon="x"
            label={tag}
            aria-label={`Remove the tag ${tag}`}
            onPress={() => remove(tag).catch(toastError)}
          />
        ))}
        <Chip icon="plus" label="Add a tag" onPress={() => setAdding(true)} />
      </ChipRow>
      {adding && (
        <TagSheet
          title="Tag this voter"
          whom={{ voterId }}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
