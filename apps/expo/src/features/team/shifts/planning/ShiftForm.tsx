// A new shift, or a change to one.
import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation } from "@tanstack/react-query";

import { withDateSlashes } from "@field/rules/platform/typed-date";
import { MAX_SHIFT_WEEKS } from "@field/validators/team/account-options";
import type { ShiftDetail } from "@field/validators/team/shifts";

import { Banner, Button, Field, Select, Sheet } from "~/components/ui";
import { api, fieldFault } from "~/lib/api";
import { mayDiscard } from "~/lib/may-discard";
import { WorkChoice } from "../../invites/WorkChoice";
import { refreshTeam } from "../../members/team-data";
import { clockOptions, spanOf, timesOf } from "./shift-times";

const REPEATS = Array.from({ length: MAX_SHIFT_WEEKS }, (_, repeats) => ({
  value: repeats + 1,
  label: repeats ? `Weekly, for ${repeats + 1} weeks` : "Does not repeat",
}));
const CHECKED_FIELDS = ["name", "date", "end", "place"];

interface ShiftFormProps {
  shift?: ShiftDetail;
  onSaved: (id: string) => void;
  onClose: () => void;
}

export function ShiftForm({
  shift,
  onSaved,
  onClose,
}: ShiftFormProps): ReactElement {
  const [initial] = useState(() => ({
    ...timesOf(shift),
    name: shift?.name ?? "",
    place: shift?.place ?? "",
    assignmentIds: shift?.assignmentIds ?? undefined,
    weeks: 1,
  }));
  const [draft, setDraft] = useState(initial);
  const edit = (change: Partial<typeof draft>) =>
    setDraft({ ...draft, ...change });
  const saving = useMutation({
    mutationFn: async () => {
      const span = spanOf(draft);
      if (!span) throw new Error("date: Enter a date as MM/DD/YYYY.");
      if (draft.until > draft.from && Date.parse(span.end) < Date.now())
        throw new Error("date: That time has passed.");
      const { name, place, assignmentIds, weeks } = draft;
      const terms = { ...span, name, place, assignmentIds };
      if (shift) {
        await api.shifts.change.mutate({ ...terms, id: shift.id });
        return shift;
      }
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      return api.shifts.create.mutate({ ...terms, weeks, timeZone });
    },
    onSettled: refreshTeam,
    onSuccess: ({ id }) => onSaved(id),
  });
  const fault = saving.error && fieldFault(saving.error);
  const errorAt = (field: string) =>
    fault?.field === field ? fault.message : null;
  return (
    <Sheet
      title={shift ? "Edit shift" : "New shift"}
      subtitle={
        shift && "Changes this date only, but the work of every repeat."
      }
      onClose={async () => (await mayDiscard(draft !== initial)) && onClose()}
      footer={
        <>
          {fault && !CHECKED_FIELDS.some(errorAt) && (
            <Banner tone="error" message={fault.message} />
          )}
          <Button
            label="Save shift"
            busy={saving.isPending}
            onPress={() => saving.mutate()}
          />
        </>
      }
    >
      <Field
        label="Shift name"
        placeholder="Tuesday call night"
        value={draft.name}
        error={errorAt("name")}
        onChangeText={(name) => edit({ name })}
      />
      <Field
        label="Date"
        placeholder="MM/DD/YYYY"
        inputMode="numeric"
        value={draft.date}
        error={errorAt("date")}
        onChangeText={(date) => edit({ date: withDateSlashes(date) })}
      />
      <Select
        label="Starts"
        options={clockOptions(draft.from)}
        value={draft.from}
        onChange={(from) => edit({ from })}
      />
      <Select
        label="Ends"
        options={clockOptions(draft.until)}
        value={draft.until}
        error={errorAt("end")}
        onChange={(until) => edit({ until })}
      />
      {!shift && (
        <Select
          label="Repeats"
          options={REPEATS}
          value={draft.weeks}
          onChange={(weeks) => edit({ weeks })}
        />
      )}
      <Field
        label="Place"
        hint="Leave it empty for a shift from home."
        value={draft.place}
        error={errorAt("place")}
        onChangeText={(place) => edit({ place })}
      />
      <WorkChoice
        label="Work"
        chosen={draft.assignmentIds}
        onChange={(assignmentIds) => edit({ assignmentIds })}
      />
    </Sheet>
  );
}
