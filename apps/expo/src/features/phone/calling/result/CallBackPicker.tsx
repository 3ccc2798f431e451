// When to call back, on the voter's own clock.
import type { ReactElement } from "react";
import { useMemo, useState } from "react";

import { t } from "@field/rules/platform/translate";

import { Column, Select } from "~/components/ui";
import type { CallView } from "../call-view";
import { callBackSlots, voterTime } from "../sitting/voter-time";

export function CallBackPicker({
  view: { call, result, state, now, edit },
}: {
  view: CallView;
}): ReactElement {
  const { callingHours } = state.sitting;
  const [openedAt] = useState(now);
  const slots = useMemo(
    () => callBackSlots(callingHours, call.timeZone, openedAt),
    [callingHours, call.timeZone, openedAt],
  );
  const chosen = slots.find(({ at }) => at === result.callBackAt);
  const [day, setDay] = useState((chosen ?? slots[0])?.day);
  const days = [...new Set(slots.map((slot) => slot.day))];
  const chooseDay = (next: string) => {
    setDay(next);
    edit({
      callBackAt:
        slots.find((slot) => slot.day === next && slot.time === chosen?.time)
          ?.at ?? null,
    });
  };
  return (
    <Column>
      <Select
        label={t("Call back on")}
        options={days.map((each) => ({ value: each, label: each }))}
        value={day}
        onChange={chooseDay}
      />
      <Select
        label={t("At their time")}
        hint={t("It is {now} for them now.", {
          now: voterTime(now, call.timeZone),
        })}
        error={
          state.problem?.field === "callBackAt"
            ? t("Choose a time for the call-back.")
            : null
        }
        placeholder={t("Choose a time")}
        options={slots
          .filter((slot) => slot.day === day)
          .map(({ at, time }) => ({ value: at, label: time }))}
        value={result.callBackAt}
        onChange={(callBackAt) => edit({ callBackAt })}
      />
    </Column>
  );
}
