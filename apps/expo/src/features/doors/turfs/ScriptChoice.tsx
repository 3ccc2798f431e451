// The script that a turf's canvassers read, or none.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";

import { counted } from "@field/rules/platform/wording";

import { QueryView, Select } from "~/components/ui";
import { trpc } from "~/lib/api";

const NONE = {
  value: "",
  label: "No script",
  detail: "Outcome, support and notes only",
};

interface ScriptChoiceProps {
  value: string | null;
  /** Shown for a script that has since been deleted. */
  title?: string;
  onChange: (scriptId: string | null) => void;
}

export function ScriptChoice({
  value,
  title,
  onChange,
}: ScriptChoiceProps): ReactElement {
  const query = useQuery(trpc.scripts.list.queryOptions());
  return (
    <QueryView query={query}>
      {({ scripts }) => (
        <Select
          label="Script"
          placeholder={title}
          options={[
            ...scripts.map((script) => ({
              value: script.id,
              label: script.title,
              detail: counted(script.questionCount, "question"),
            })),
            NONE,
          ]}
          value={value ?? NONE.value}
          onChange={(id) => onChange(id || null)}
        />
      )}
    </QueryView>
  );
}
