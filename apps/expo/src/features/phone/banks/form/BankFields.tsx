// A phone bank's name, script and briefing.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { counted } from "@field/rules/platform/wording";
import { PHONE_LIMITS } from "@field/validators/phone/phone-options";

import { Banner, Column, Field, QueryView, Select } from "~/components/ui";
import { trpc } from "~/lib/api";
import type { BankDraft, DraftErrors } from "./bank-draft";

export interface DraftProps {
  draft: BankDraft;
  errors: DraftErrors;
  onChange: (change: Partial<BankDraft>) => void;
}

interface BankFieldsProps extends DraftProps {
  /** Shown for a script that has been deleted since it was chosen. */
  scriptTitle?: string;
}

export function BankFields({
  draft,
  errors,
  onChange,
  scriptTitle,
}: BankFieldsProps): ReactElement {
  const query = useQuery(trpc.scripts.list.queryOptions());
  return (
    <Column>
      <Field
        label="Name"
        hint="Callers see this."
        error={errors.name}
        value={draft.name}
        maxLength={PHONE_LIMITS.nameLength}
        onChangeText={(name) => onChange({ name })}
      />
      <QueryView query={query}>
        {({ scripts }) =>
          scripts.length === 0 && !scriptTitle ? (
            <Banner
              tone={errors.scriptId ? "error" : "info"}
              message="Callers need a script. A starter takes a minute."
              action={{
                label: "Write a script",
                onPress: () => router.push("/scripts/new"),
              }}
            />
          ) : (
            <Select
              label="Script"
              placeholder={scriptTitle}
              error={errors.scriptId}
              options={scripts.map(({ id, title, questionCount }) => ({
                value: id,
                label: title,
                detail: counted(questionCount, "question"),
              }))}
              value={draft.scriptId}
              onChange={(scriptId) => onChange({ scriptId })}
            />
          )
        }
      </QueryView>
      <Field
        label="Briefing"
        hint="Optional. Why you are calling, and who to ask for help."
        multiline
        value={draft.briefing}
        maxLength={PHONE_LIMITS.briefingLength}
        onChangeText={(briefing) => onChange({ briefing })}
      />
    </Column>
  );
}
