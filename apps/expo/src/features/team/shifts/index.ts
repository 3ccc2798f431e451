import { loadedApart } from "~/components/loaded-apart";

export const ComingBack = loadedApart(
  async () => (await import("./ComingBack")).ComingBack,
);
export { ShiftFacts } from "./ShiftFacts";
