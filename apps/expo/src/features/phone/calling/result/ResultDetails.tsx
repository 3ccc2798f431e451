// The rest of a result. Each part shows only with the outcomes that it belongs to.
import type { ReactElement } from "react";
import { useRef } from "react";
import type { TextInput } from "react-native";

import { asksSupport } from "@field/rules/contacts/answer-effects";
import { fullName } from "@field/rules/platform/name-case";
import { t } from "@field/rules/platform/translate";
import { QUALITY_REASON_WORDS } from "@field/rules/platform/wording";
import { ATTEMPT_LIMITS } from "@field/validators/contacts/contact-options";
import { QUALITY_REASONS } from "@field/validators/platform/enums";
import { hasTrait } from "@field/validators/platform/outcomes";

import { Button, Chip, ChipRow, Column, Field, Text } from "~/components/ui";
import { SupportPicker } from "~/features/contacts/attempts";
import type { CallView } from "../call-view";
import { editDraft } from "../session/sitting-store";
import { addVoter } from "../sitting/draft";
import { hasAnswers, isMiss, isQuality, keepsAnswers } from "../sitting/result";
import { useShortcuts } from "../use-shortcuts";
import { CallBackPicker } from "./CallBackPicker";
import { LanguagePicker } from "./LanguagePicker";

function QualityReasons({
  view: {
    result: { qualityReasons },
    edit,
  },
}: {
  view: CallView;
}): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="smallStrong">{t("What came of it? (optional)")}</Text>
      <ChipRow label={t("What came of it")}>
        {QUALITY_REASONS.map((reason) => {
          const others = qualityReasons.filter((other) => other !== reason);
          const isChosen = qualityReasons.includes(reason);
          return (
            <Chip
              key={reason}
              label={t(QUALITY_REASON_WORDS[reason])}
              selected={isChosen}
              onPress={() =>
                edit({
                  qualityReasons: isChosen ? others : [...others, reason],
                })
              }
            />
          );
        })}
      </ChipRow>
    </Column>
  );
}

export function ResultDetails({ view }: { view: CallView }): ReactElement {
  const { call, draft, result, script, state, store, edit } = view;
  const notes = useRef<TextInput>(null);
  useShortcuts(state.isOpen, { t: () => notes.current?.focus() });
  const takesSupport =
    hasTrait(result.outcome, "contact") ||
    (hasAnswers(result) && keepsAnswers(result));
  const others = call.voters.filter(
    ({ id }) => !draft.results.some(({ voterId }) => voterId === id),
  );
  return (
    <Column>
      {isQuality(result) && <QualityReasons view={view} />}
      {takesSupport &&
        asksSupport(script.questions, result.answers, result.support) && (
          <SupportPicker
            value={result.support}
            onChange={(support) => edit({ support })}
          />
        )}
      {hasTrait(result.outcome, "callsBack") && (
        <CallBackPicker key={result.id} view={view} />
      )}
      {hasTrait(result.outcome, "namesLanguage") && (
        <LanguagePicker
          value={result.language}
          isMissing={state.problem?.field === "language"}
          onChange={(language) => edit({ language })}
        />
      )}
      <Field
        ref={notes}
        label={t("Notes")}
        placeholder={t("What should the next caller know?")}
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
            label={t("Also log {other}", { other: fullName(other) })}
            onPress={() =>
              editDraft(store, (latest) => addVoter(latest, other.id))
            }
          />
        ))}
    </Column>
  );
}
