export { enqueue, type JobQueue } from "./job-queue";
export type { Chore, Job, JobRun } from "./job";
export { requeueJobs, unfinishedJobs } from "./unfinished-jobs";
