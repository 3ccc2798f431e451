import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation } from "@tanstack/react-query";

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
import { openNewCampaign } from "./open-campaign";

const LEVELS = [
  { value: "local", label: "Local" },
  { value: "state", label: "State" },
  { value: "federal", label: "Federal" },
] as const;
const STATES = Object.entries(US_STATES).map(([value, label]) => ({
  value,
  label,
}));

export function CreateCampaignForm(): ReactElement {
  const [name, setName] = useState("");
  const [level, setLevel] = useState<OfficeLevel>("local");
  const [state, setState] = useState<string>();
  const [showsErrors, setShowsErrors] = useState(false);
  const create = useMutation({
    mutationFn: async () => {
      const { data } = await postOnce<{ id: string }>("/campaigns", {
        name,
        level,
        state,
      });
      await openNewCampaign(data.id);
    },
  });
  const fault = create.error && fieldFault(create.error);
  const nameFault = fault?.field === "name" ? fault.message : null;
  return (
    <>
      <Field
        label="Campaign name"
        value={name}
        placeholder="Rivera for City Council"
        error={
          showsErrors && !name.trim() ? "Enter the campaign's name." : nameFault
        }
        autoFocus
        autoCapitalize="words"
        onChangeText={setName}
      />
      <FieldFrame label="Office level">
        <PillSwitch
          label="Office level"
          options={LEVELS}
          value={level}
          onChange={setLevel}
        />
      </FieldFrame>
      <Select
        label="State"
        options={STATES}
        value={state}
        error={showsErrors && !state ? "Choose a state." : null}
        onChange={setState}
      />
      {fault && !nameFault && <Banner tone="error" message={fault.message} />}
      <Button
        label="Create campaign"
        busy={create.isPending}
        onPress={() =>
          name.trim() && state ? create.mutate() : setShowsErrors(true)
        }
      />
    </>
  );
}
