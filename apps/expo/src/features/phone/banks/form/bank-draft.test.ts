import { DEFAULT_QUEUE_SETTINGS } from "@field/validators/phone/phone-options";

import { readDraft, toDraft } from "./bank-draft";

const settings = {
  ...DEFAULT_QUEUE_SETTINGS,
  name: "Weeknights",
  scriptId: "script",
  briefing: "",
};

it("gives back the settings that it was made from", () => {
  expect(readDraft(toDraft(settings))).toEqual({ settings, errors: {} });
});

it("allows no rest and part of an hour, but never reads a blank as zero", () => {
  const restOf = (restHours: string) =>
    readDraft({ ...toDraft(settings), restHours }).settings?.restHours;
  expect(["0", "1.5", "", "-1", "721"].map(restOf)).toEqual([
    0,
    1.5,
    undefined,
    undefined,
    undefined,
  ]);
});

it("names every field that is wrong", () => {
  const { errors } = readDraft({
    ...toDraft(settings),
    name: " ",
    maxTries: "2.5",
    callingHours: { from: "18:00", until: "09:00" },
  });
  expect(errors).toEqual({
    name: "Enter a name.",
    maxTries: "Enter 1 to 10.",
    callingHours: "Choose a later time.",
  });
});
