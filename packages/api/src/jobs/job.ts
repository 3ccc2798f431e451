import type { Services, Transact } from "../services";

export interface JobRun<Data> {
  services: Services;
  campaignId: string;
  transact: Transact;
  data: Data;
  /** Aborts when the server stops. Call `throwIfAborted` between batches. */
  signal: AbortSignal;
}

/** Long work. It runs again after a crash, a restart or a database outage, so it must resume from what it committed. */
export interface Job<Data> {
  name: string;
  run(run: JobRun<Data>): Promise<void>;
  /** Called when `run` throws for any other reason; the job is not tried again. */
  giveUp?(run: JobRun<Data>, error: unknown): Promise<void>;
}

/** Upkeep on a timer. Every server process runs it, so it must be safe to repeat. */
export interface Chore {
  name: string;
  everyMs: number;
  /** Runs once straight after a start too, without delaying it. */
  atStart?: boolean;
  run(services: Services, stopping?: AbortSignal): Promise<unknown>;
}
