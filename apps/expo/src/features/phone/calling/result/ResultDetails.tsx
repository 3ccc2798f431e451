// The rest of a result. Each part shows only with the outcomes that it belongs to.
import type { ReactElement } from "react";
import { useRef } from "react";
import type { TextInput } from "react-native";

import { isContact } from "@field/rules/contacts/is-contact";
import { fullName } from "@field/rules/platform/name-case";
import { ATTEMPT_LIMITS } from "@field/validators/contacts/contact-options";
import { hasTrait } from "@field/validators/platform/outcomes";

import { Button, Column, Field } from "~/components/ui";
import { SupportPicker } from "~/features/contacts/attempts";
import type { CallView } from "../call-view";
import { editDraft } from "../session/edit-draft";
import { addVoter } from "../sitting/draft";
import { isMiss } from "../sitting/result";
import { useShortcuts } from "../use-shortcuts";
import { CallBackPicker } from "./CallBackPicker";
import { QualityToggle } from "./QualityToggle";

export function ResultDetails({ view }: { view: CallView }): ReactElement {
  const { call, draft, result, state, store, edit } = view;
  const notes = useRef<TextInput>(null);
  useShortcuts(state.isOpen, { t: () => notes.current?.focus() });
  const others = call.voters.filter(
    ({ id }) => !draft.results.some(({ voterId }) => voterId === id),
  );
  return (
    <Column>
      {hasTrait(result.outcome, "conversation") && (
        <QualityToggle view={view} />
      )}
      {isContact(result) && (
        <SupportPicker
          value={result.support}
          onChange={(support) => edit({ support })}
        />
      )}
      {hasTrait(result.outcome, "callsBack") && (
        <CallBackPicker key={result.id} view={view} />
      )}
      <Field
        ref={notes}
        label="Notes"
        placeholder="What should the next caller know?"
        multiline
        maxLength={ATTEMPT_LIMITS.notesLength}
        value={result.notes}
        onChangeText={(text) => edit({ notes: text })}
      />
      {result.outcome &&
        !isMiss(result) &&
        others.map((other) => (
          <Button
            key={other.id}
            variant="secondary"
            compact
            icon="user-plus"
            label={`Also log ${fullName(other)}`}
            onPress={() =>
              editDraft(store, (latest) => addVoter(latest, other.id))
            }
          />
        ))}
    </Column>
  );
}
