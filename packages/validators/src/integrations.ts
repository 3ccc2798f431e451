import { z } from "zod";

export const ACTBLUE_HOOKS = ["donation", "refund", "cancellation"] as const;
export type ActBlueHook = (typeof ACTBLUE_HOOKS)[number];

export const actBlueKeysSchema = z.object({
  clientUuid: z.string().trim().min(1, "Enter the client UUID.").max(200),
  clientSecret: z.string().trim().min(1, "Enter the client secret.").max(500),
});
export type ActBlueKeys = z.infer<typeof actBlueKeysSchema>;

export const actBlueEntitySchema = z.object({
  entityId: z
    .string()
    .trim()
    .regex(/^[1-9]\d{0,17}$/, "An entity ID is a number, such as 90001.")
    .nullable(),
});

export const listDepositsSchema = z
  .object({
    setAside: z.boolean().default(false),
    cursor: z.int().min(0).nullish(),
  })
  .prefault({});
export const nameDepositSchema = z.object({ id: z.uuid(), donorId: z.uuid() });
export const setAsideSchema = z.object({ id: z.uuid(), setAside: z.boolean() });

export interface ActBlueWebhooks {
  username: string;
  password: string;
  webhookUrls: Record<ActBlueHook, string>;
}

export interface SyncState {
  syncing: boolean;
  lastSyncAt: string | null;
  lastError: string | null;
}

export interface ActBlueStatus extends SyncState {
  hasWebhooks: boolean;
  lastWebhookAt: string | null;
  hasKeys: boolean;
  entityId: string | null;
}

export interface BankStatus extends SyncState {
  id: string;
  name: string;
  needsReconnect: boolean;
}

export interface Connections {
  actBlue: ActBlueStatus | null;
  /** False where the server has no Plaid keys. */
  canLinkBanks: boolean;
  banks: BankStatus[];
  depositsToReview: number;
}

export interface Deposit {
  id: string;
  amount: string;
  date: string;
  description: string;
  /** Money that seems to be counted already. */
  resembles: "actblue_payout" | "recorded_gift" | null;
}

export interface DepositPage {
  deposits: Deposit[];
  nextCursor: number | null;
}
