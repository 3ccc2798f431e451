// Creates a petition, or changes one and who collects for it.
import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import {
  PETITION_LIMITS,
  PETITION_MESSAGES,
} from "@field/validators/petitions/petition-options";
import type {
  NewPetition,
  PetitionReview,
} from "@field/validators/petitions/petitions";

import { Banner, Button, Field, Section, Sheet, toast } from "~/components/ui";
import { MemberPicker, useAssigneeEdit } from "~/features/team/assignments";
import { api, errorMessage, queryClient, trpc } from "~/lib/api";
import { mayDiscard } from "~/lib/may-discard";
import { JurisdictionField } from "./JurisdictionField";

export interface PetitionSheetProps {
  /** Left out for a new one. */
  petition?: PetitionReview;
  onClose: () => void;
}

export function PetitionSheet({
  petition,
  onClose,
}: PetitionSheetProps): ReactElement {
  const saved = {
    title: petition?.title ?? "",
    threshold: String(petition?.threshold ?? ""),
    jurisdiction: petition?.jurisdiction ?? "",
  };
  const collectors = useAssigneeEdit(petition?.assigneeIds ?? []);
  const [edits, setEdits] = useState<Partial<typeof saved>>({});
  const [wasTried, setTried] = useState(false);
  const edit = (change: typeof edits) => setEdits({ ...edits, ...change });
  const draft = { ...saved, ...edits };
  const threshold = Number(draft.threshold.replaceAll(",", ""));
  const isReachable =
    Number.isInteger(threshold) &&
    threshold >= 1 &&
    threshold <= PETITION_LIMITS.threshold;
  const titleError = draft.title.trim() ? null : PETITION_MESSAGES.title;
  const thresholdError = isReachable ? null : PETITION_MESSAGES.threshold;

  const save = useMutation({
    mutationFn: async (fields: NewPetition) => {
      if (!petition) return (await api.petitions.create.mutate(fields)).id;
      await api.petitions.update.mutate({
        ...fields,
        id: petition.id,
      });
      return petition.id;
    },
    onSuccess: async (id) => {
      await Promise.all(
        [trpc.petitions.pathFilter(), trpc.signatures.pathFilter()].map(
          (filter) => queryClient.invalidateQueries(filter),
        ),
      );
      onClose();
      if (petition) toast("Saved");
      else router.push(`/petitions/${id}`);
    },
  });
  const submit = () => {
    setTried(true);
    if (!titleError && !thresholdError)
      save.mutate({ ...draft, ...collectors.change, threshold });
  };

  return (
    <Sheet
      title={petition ? "Edit petition" : "New petition"}
      onClose={async () =>
        (await mayDiscard(
          Object.keys({ ...edits, ...collectors.change }).length > 0,
        )) && onClose()
      }
      footer={
        <>
          {save.error && (
            <Banner tone="error" message={errorMessage(save.error)} />
          )}
          <Button
            label={petition ? "Save" : "Create petition"}
            busy={save.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Field
        label="Title"
        maxLength={PETITION_LIMITS.titleLength}
        value={draft.title}
        onChangeText={(title) => edit({ title })}
        error={wasTried ? titleError : null}
      />
      <Field
        label="Valid signatures needed"
        inputMode="numeric"
        value={draft.threshold}
        onChangeText={(text) => edit({ threshold: text })}
        error={wasTried ? thresholdError : null}
      />
      <JurisdictionField
        value={draft.jurisdiction}
        onChange={(jurisdiction) => edit({ jurisdiction })}
      />
      <Section label="Collectors">
        <MemberPicker label="Collectors" {...collectors.picker} />
      </Section>
    </Sheet>
  );
}
