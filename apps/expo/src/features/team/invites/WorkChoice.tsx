// What a newcomer finds on Home: every phone bank, or the assignments checked here.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";

import type { WorkKind } from "@field/validators/platform/enums";

import {
  CheckRow,
  Column,
  FieldFrame,
  PillSwitch,
  QueryView,
  Text,
} from "~/components/ui";
import { trpc } from "~/lib/api";

const MODES = [
  { value: "every", label: "Every phone bank" },
  { value: "chosen", label: "Choose" },
];

const KIND_HINTS: Record<WorkKind, string> = {
  phone: "Phone bank",
  canvass: "Turf. Each newcomer gets one of those checked.",
  petition: "Petition",
};

interface WorkChoiceProps {
  label: string;
  /** Undefined for every open phone bank. */
  chosen: string[] | undefined;
  onChange: (chosen: string[] | undefined) => void;
}

export function WorkChoice({
  label,
  chosen,
  onChange,
}: WorkChoiceProps): ReactElement {
  const open = useQuery(trpc.assignments.open.queryOptions());
  return (
    <FieldFrame
      label={label}
      hint={
        chosen ? undefined : "Phone banks that you open later are included."
      }
    >
      <PillSwitch
        label={label}
        options={MODES}
        value={chosen ? "chosen" : "every"}
        onChange={(mode) =>
          onChange(mode === "chosen" ? (chosen ?? []) : undefined)
        }
      />
      {chosen && (
        <QueryView query={open}>
          {({ assignments }) => (
            <Column gap="none">
              {assignments.length === 0 && (
                <Text tone="muted">
                  Nothing is open yet. Make a phone bank, turf or petition
                  first.
                </Text>
              )}
              {assignments.map(({ id, name, kind }) => (
                <CheckRow
                  key={id}
                  label={name}
                  hint={KIND_HINTS[kind]}
                  checked={chosen.includes(id)}
                  onChange={(checked) =>
                    onChange(
                      checked
                        ? [...chosen, id]
                        : chosen.filter((each) => each !== id),
                    )
                  }
                />
              ))}
            </Column>
          )}
        </QueryView>
      )}
    </FieldFrame>
  );
}
