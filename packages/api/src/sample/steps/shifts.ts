import { TZDate } from "@date-fns/tz";
import { addDays, addHours, setHours, startOfDay } from "date-fns";

import { TOWN } from "@field/geo/sample-town/town-grid";

import { createShift, saveContactDetails, signUp } from "../../team";
import type { SampleStep } from "../sample-step";

/** A weekly evening of calls from tomorrow, which the invented volunteers have signed up for. */
export const sampleShifts: SampleStep = ({
  services,
  transact,
  admin,
  volunteers,
}) =>
  transact(async (scope) => {
    const { timeZone } = TOWN;
    const tomorrow = addDays(new TZDate(scope.now, timeZone), 1);
    const start = setHours(startOfDay(tomorrow), 18);
    const { id } = await createShift(services, scope, admin.id, {
      name: "Weekly call night",
      start: start.toISOString(),
      end: addHours(start, 2).toISOString(),
      weeks: 4,
      timeZone,
    });
    for (const [place, { id: memberId }] of volunteers.entries()) {
      await signUp(scope, id, { memberId, language: "en" });
      await saveContactDetails(scope, memberId, {
        mobile: `2025550${100 + place}`,
      });
    }
  });
