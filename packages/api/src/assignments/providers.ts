import type { WorkProvider } from "../work";

export const workProviders: WorkProvider[] = [];
