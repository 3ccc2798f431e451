import { nightlyBackupChore } from "../backups";
import { eraseCampaignJob } from "../campaign-data";
import { warmDonorsChore } from "../donors";
import { abandonedUploadsChore, importJob } from "../imports";
import {
  actBlueSyncJob,
  bankSyncJob,
  dailySyncChore,
  finishLinksJob,
  unlinkBankJob,
} from "../integrations";
import { warmOutlinesChore } from "../layers";
import {
  fillQueuesChore,
  reworkQueuesChore,
  statisticsChore,
  wakeQueuesChore,
  warmStandingsChore,
} from "../phone";
import { warmReportsChore } from "../phone-reports";
import { unfinishedSamplesChore } from "../sample";
import { warmTurfsChore } from "../turfs";
import { settleVoidsChore } from "../voids";
import { warmVotersChore } from "../voter-index";
import type { Chore, Job } from "./job";
import { pruneChore, vacuumChore } from "./upkeep";

export const jobs: Job<unknown>[] = [
  importJob,
  eraseCampaignJob,
  actBlueSyncJob,
  bankSyncJob,
  finishLinksJob,
  unlinkBankJob,
];

export const chores: Chore[] = [
  abandonedUploadsChore,
  unfinishedSamplesChore,
  dailySyncChore,
  nightlyBackupChore,
  pruneChore,
  vacuumChore,
  statisticsChore,
  fillQueuesChore,
  reworkQueuesChore,
  wakeQueuesChore,
  settleVoidsChore,
  warmVotersChore,
  warmDonorsChore,
  warmOutlinesChore,
  warmStandingsChore,
  warmReportsChore,
  warmTurfsChore,
];
