import type { Chore, Job } from "./job";
import { pruneChore, vacuumChore } from "./upkeep";

export const jobs: Job<unknown>[] = [];

export const chores: Chore[] = [pruneChore, vacuumChore];
