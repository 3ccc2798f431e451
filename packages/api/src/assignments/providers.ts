import { petitionWork } from "../petitions";
import { phoneWork } from "../phone";
import { canvassWork } from "../turfs";
import type { WorkProvider } from "../work";

export const workProviders: WorkProvider[] = [
  phoneWork,
  canvassWork,
  petitionWork,
];
