import { phoneWork } from "../phone";
import type { WorkProvider } from "../work";

export const workProviders: WorkProvider[] = [phoneWork];
