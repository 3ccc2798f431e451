import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation } from "@tanstack/react-query";

import { t } from "@field/rules/platform/translate";
import type { OfficeLevel } from "@field/validators/platform/enums";
import { US_STATES } from "@field/validators/team/account-options";

import {
  Banner,
  Button,
  Field,
  FieldFrame,
  PillSwitch,
  Select,
} from "~/components/ui";
import { fieldFault, postOnce } from "~/lib/api";
import { useSession } from "~/lib/session";
import { openNewCampaign } from "./open-campaign";

const levels = () =>
  [
    { value: "local", label: t("Local") },
    { value: "state", label: t("State") },
    { value: "federal", label: t("Federal") },
  ] as const;
const STATES = Object.entries(US_STATES).map(([value, label]) => ({
  value,
  label,
}));

/** The name in a sample was made up for them. */
function ownName(): string {
  const { account } = useSession.getState();
  return (
    account?.memberships.find(({ isSample }) => !isSample)?.displayName ?? ""
  );
}

export function CreateCampaignForm(): ReactElement {
  const [name, setName] = useState("");
  const [displayName, setDisplayName] = useState(ownName);
  const [level, setLevel] = useState<OfficeLevel>("local");
  const [state, setState] = useState<string>();
  const [showsErrors, setShowsErrors] = useState(false);
  const create = useMutation({
    mutationFn: async () => {
      const { data } = await postOnce<{ id: string }>("/campaigns", {
        name,
        level,
        state,
        displayName,
      });
      await openNewCampaign(data.id);
    },
  });
  const fault = create.error && fieldFault(create.error);
  const nameFault = fault?.field === "name" ? fault.message : null;
  const ownNameFault = fault?.field === "displayName" ? fault.message : null;
  return (
    <>
      <Field
        label={t("Campaign name")}
        value={name}
        placeholder={t("Rivera for City Council")}
        error={
          showsErrors && !name.trim()
            ? t("Enter the campaign's name.")
            : nameFault
        }
        autoFocus
        autoCapitalize="words"
        onChangeText={setName}
      />
      <FieldFrame label={t("Office level")}>
        <PillSwitch
          label={t("Office level")}
          options={levels()}
          value={level}
          onChange={setLevel}
        />
      </FieldFrame>
      <Select
        label={t("State")}
        options={STATES}
        value={state}
        error={showsErrors && !state ? t("Choose a state.") : null}
        onChange={setState}
      />
      <Field
        label={t("Your name")}
        hint={t("Volunteers will see it.")}
        value={displayName}
        error={
          showsErrors && !displayName.trim()
            ? t("Enter your name.")
            : ownNameFault
        }
        autoComplete="name"
        autoCapitalize="words"
        onChangeText={setDisplayName}
      />
      {fault && !nameFault && !ownNameFault && (
        <Banner tone="error" message={fault.message} />
      )}
      <Button
        label={t("Create campaign")}
        busy={create.isPending}
        onPress={() =>
          name.trim() && state && displayName.trim()
            ? create.mutate()
            : setShowsErrors(true)
        }
      />
    </>
  );
}
