// Amounts travel as dollars in a decimal string, such as "25.00".
import { z } from "zod";

import type {
  CallTimeOutcome,
  CapacityBand,
  ContactPreference,
  GiftSource,
} from "./donor-options";
import {
  CAPACITY_BANDS,
  CONTACT_PREFERENCES,
  DONOR_LIMITS,
} from "./donor-options";

/** Dollars as people type them. */
export const amountSchema = z
  .string()
  .trim()
  .max(30, "That amount is too long.");

export const donorFiltersSchema = z.object({
  name: z.string().max(DONOR_LIMITS.nameLength).optional(),
  capacityBand: z.enum(CAPACITY_BANDS).optional(),
  contactPreference: z.enum(CONTACT_PREFERENCES).optional(),
});
export type DonorFilters = z.infer<typeof donorFiltersSchema>;

export const searchDonorsSchema = donorFiltersSchema
  .extend({
    limit: z.int().min(1).max(1_000).default(50),
    cursor: z.int().min(0).nullish(),
  })
  .prefault({});

export const emailSchema = z
  .email("Enter an address such as name@example.org.")
  .max(254)
  .toLowerCase();

export const donorSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "Enter the donor's name.")
    .max(DONOR_LIMITS.nameLength),
  email: z.string().trim().pipe(emailSchema).nullish(),
  /** As people type it. */
  phone: z.string().trim().max(40).nullish(),
  /** Left out, the band follows the donor's giving. */
  capacityBand: z.enum(CAPACITY_BANDS).nullish(),
  contactPreference: z.enum(CONTACT_PREFERENCES).optional(),
});
export type DonorInput = z.infer<typeof donorSchema>;

export const createDonorSchema = donorSchema.extend({
  /** Chosen by the client, so that a retry replaces the donor's details instead of adding another. */
  requestId: z.uuid().optional(),
});

export const updateDonorSchema = donorSchema.extend({ id: z.uuid() });

export const addGiftSchema = z.object({
  donorId: z.uuid(),
  /** Chosen by the client, so that a retry replaces the gift instead of adding another. */
  requestId: z.uuid().optional(),
  amount: amountSchema,
  date: z.iso.date("Enter a date such as 3/14/2026."),
});
export type GiftInput = z.infer<typeof addGiftSchema>;

export interface Donor {
  id: string;
  name: string;
  email: string | null;
  phone: string | null;
  capacityBand: CapacityBand;
  bandSetByHand: boolean;
  contactPreference: ContactPreference;
  totalGiven: string;
}

export interface DonorPage {
  donors: Donor[];
  total: number;
  nextCursor: number | null;
}

export interface Gift {
  id: string;
  donorId: string;
  amount: string;
  date: string;
  source: GiftSource;
  sourceRef: string;
  /** Why the gift is not in the donor's total, if it is not. */
  uncounted: "refunded" | "other_committee" | null;
}

export interface DonorDetail extends Donor {
  campaignId: string;
  doNotCall: boolean;
  /** Newest first, like `calls`. */
  gifts: Gift[];
  calls: {
    blockId: string;
    donorId: string;
    outcome: CallTimeOutcome;
    pledge: string | null;
    loggedAt: string;
  }[];
}

export interface DonorImport {
  donorsAdded: number;
  giftsAdded: number;
  giftsSkipped: number;
  ignoredColumns: string[];
  /** `rows` holds the first 100, numbered as a spreadsheet shows them. */
  rejected: { count: number; rows: { row: number; reason: string }[] };
}

export interface FundraisingFigures {
  /** Everyone on file, prospects too. */
  donors: number;
  donorsWhoGave: number;
  gifts: number;
  /** Net of refunds, like every amount but `refunded`. */
  raised: string;
  raisedInLast30Days: string;
  averageGift: string;
  refunded: string;
  raisedBySource: Record<GiftSource, string>;
  donorsByBand: Record<CapacityBand, number>;
  callTime: { calls: number; pledges: number; pledged: string };
}
