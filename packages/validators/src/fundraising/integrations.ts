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

export const actBlueWebhooksSchema = z.object({
  username: z.string(),
  password: z.string(),
  webhookUrls: z.record(z.enum(ACTBLUE_HOOKS), z.string()),
});
export type ActBlueWebhooks = z.infer<typeof actBlueWebhooksSchema>;

export const syncStateSchema = z.object({
  syncing: z.boolean(),
  lastSyncAt: z.string().nullable(),
  lastError: z.string().nullable(),
});
export type SyncState = z.infer<typeof syncStateSchema>;

export const actBlueStatusSchema = syncStateSchema.extend({
  hasWebhooks: z.boolean(),
  lastWebhookAt: z.string().nullable(),
  hasKeys: z.boolean(),
  entityId: z.string().nullable(),
});
export type ActBlueStatus = z.infer<typeof actBlueStatusSchema>;

export const bankStatusSchema = syncStateSchema.extend({
  id: z.string(),
  name: z.string(),
  needsReconnect: z.boolean(),
});
export type BankStatus = z.infer<typeof bankStatusSchema>;

export const connectionsSchema = z.object({
  actBlue: actBlueStatusSchema.nullable(),
  /** False where the server has no Plaid keys. */
  canLinkBanks: z.boolean(),
  banks: z.array(bankStatusSchema),
  depositsToReview: z.number(),
});
export type Connections = z.infer<typeof connectionsSchema>;

export const depositSchema = z.object({
  id: z.string(),
  amount: z.string(),
  date: z.string(),
  description: z.string(),
  /** Money that seems to be counted already. */
  resembles: z.enum(["actblue_payout", "recorded_gift"]).nullable(),
});
export type Deposit = z.infer<typeof depositSchema>;

export const depositPageSchema = z.object({
  deposits: z.array(depositSchema),
  nextCursor: z.number().nullable(),
});
export type DepositPage = z.infer<typeof depositPageSchema>;
