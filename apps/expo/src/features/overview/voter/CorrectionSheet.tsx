import type { ReactElement } from "react";
import { useState } from "react";
import type { TextInputProps } from "react-native";
import { useMutation } from "@tanstack/react-query";

import {
  VOTER_FIELD_NAMES,
  VOTER_FIELDS,
  voterField,
} from "@field/rules/voters/voter-fields";
import type { VoterField } from "@field/rules/voters/voter-fields";
import type { VoterChanges } from "@field/validators/voters/voter-correction";
import type { Voter } from "@field/validators/voters/voters";

import { Banner, Button, confirm, Field, Sheet, toast } from "~/components/ui";
import { refetchVoters } from "~/features/voters/records";
import { fieldFault, trpc } from "~/lib/api";
import { precinctNews, VoterPin } from "./VoterPin";

type FieldName = keyof VoterChanges;

const NAMES = VOTER_FIELD_NAMES.filter(
  (name): name is FieldName =>
    VOTER_FIELDS[name].stored !== "id" &&
    !["age", "state", "lat", "lng"].includes(name),
);

const KEYBOARDS: Record<VoterField["kind"], TextInputProps> = {
  text: {},
  choice: {},
  number: { inputMode: "numeric" },
  zip: { inputMode: "numeric" },
  phone: { inputMode: "tel" },
  date: { placeholder: "YYYY-MM-DD", keyboardType: "numbers-and-punctuation" },
};

const labelOf = (name: FieldName): string =>
  voterField(name).asked ?? voterField(name).label;

function valueOf(name: FieldName, typed: string) {
  const text = typed.trim();
  if (["firstName", "lastName", "address"].includes(name)) return text;
  if (text === "") return null;
  const isNumber = VOTER_FIELDS[name].kind === "number" && /^\d+$/.test(text);
  return isNumber ? Number(text) : text;
}

export function CorrectionSheet({
  voter,
  onClose,
}: {
  voter: Voter;
  onClose: () => void;
}): ReactElement {
  const [typed, setTyped] = useState<Partial<Record<FieldName, string>>>({});
  const correct = useMutation(
    trpc.voters.correct.mutationOptions({
      onSuccess: async (saved, { changes }) => {
        await refetchVoters();
        if (saved.needsPin) return;
        onClose();
        toast(
          `Corrections saved.${changes.address ? precinctNews(saved.voter) : ""}`,
        );
      },
    }),
  );
  const textOf = (name: FieldName) => typed[name] ?? String(voter[name] ?? "");
  const changed = NAMES.filter(
    (name) => textOf(name) !== String(voter[name] ?? ""),
  );
  const changes = Object.fromEntries(
    changed.map((name) => [name, valueOf(name, textOf(name))]),
  );
  const fault = correct.error && fieldFault(correct.error);

  async function close() {
    const discard = {
      title: "Discard your changes?",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      danger: true,
    };
    if (changed.length === 0 || (await confirm(discard))) onClose();
  }
  if (correct.data?.needsPin)
    return (
      <Sheet title="Where is this address?" onClose={onClose}>
        <Banner
          tone="caution"
          message={`Saved, but ${correct.data.voter.address} is not on a street that we know. Tap where it is, so that canvassers can find it.`}
        />
        <VoterPin voter={correct.data.voter} onAnswered={onClose} />
      </Sheet>
    );
  return (
    <Sheet
      title="Correct this voter"
      subtitle="Later imports keep what you change here."
      onClose={close}
      footer={
        <>
          {fault && (
            <Banner
              tone="error"
              message={
                fault.field
                  ? `Check “${labelOf(fault.field as FieldName)}”.`
                  : fault.message
              }
            />
          )}
          <Button
            label="Save corrections"
            disabled={changed.length === 0}
            busy={correct.isPending}
            onPress={() => correct.mutate({ id: voter.id, changes })}
          />
        </>
      }
    >
      {NAMES.map((name) => (
        <Field
          key={name}
          label={labelOf(name)}
          {...KEYBOARDS[VOTER_FIELDS[name].kind]}
          autoComplete="off"
          value={textOf(name)}
          error={fault?.field === name ? fault.message : undefined}
          onChangeText={(text) => setTyped({ ...typed, [name]: text })}
        />
      ))}
    </Sheet>
  );
}
