// Amounts travel as dollars in a decimal string, such as "25.00".
import { z } from "zod";

import {
  CALL_TIME_OUTCOMES,
  CAPACITY_BANDS,
  CONTACT_PREFERENCES,
  DONOR_LIMITS,
  GIFT_ANSWERS,
  GIFT_SOURCES,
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

export const createDonorSchema = z.object({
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
export type DonorInput = z.infer<typeof createDonorSchema>;

export const updateDonorSchema = createDonorSchema.extend({ id: z.uuid() });

/** `otherId` is the donor to merge in, or the alias to split off. */
export const donorPairSchema = z.object({ id: z.uuid(), otherId: z.uuid() });
export type DonorPair = z.infer<typeof donorPairSchema>;

export const addGiftSchema = z.object({
  donorId: z.uuid(),
  amount: amountSchema,
  date: z.iso.date("Enter a date such as 3/14/2026."),
});
export type GiftInput = z.infer<typeof addGiftSchema>;

export const donorSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Of people who share the record, and of records merged into it. */
  otherNames: z.array(z.string()),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  capacityBand: z.enum(CAPACITY_BANDS),
  bandSetByHand: z.boolean(),
  contactPreference: z.enum(CONTACT_PREFERENCES),
  totalGiven: z.string(),
});
export type Donor = z.infer<typeof donorSchema>;

export const donorPageSchema = z.object({
  donors: z.array(donorSchema),
  total: z.number(),
  nextCursor: z.number().nullable(),
});
export type DonorPage = z.infer<typeof donorPageSchema>;

export const giftSchema = z.object({
  id: z.string(),
  donorId: z.string(),
  amount: z.string(),
  date: z.string(),
  source: z.enum(GIFT_SOURCES),
  sourceRef: z.string(),
  /** The name on the gift, where it is not the donor's own. */
  givenAs: z.string().nullable(),
  /** Why the gift is not in the donor's total, if it is not. */
  uncounted: z.enum(["refunded", "other_committee"]).nullable(),
});
export type Gift = z.infer<typeof giftSchema>;

export const donorDetailSchema = donorSchema.extend({
  campaignId: z.string(),
  doNotCall: z.boolean(),
  aliases: z.array(donorSchema.pick({ id: true, name: true, email: true })),
  /** Newest first, like `calls`. */
  gifts: z.array(giftSchema),
  calls: z.array(
    z.object({
      id: z.string(),
      blockId: z.string(),
      donorId: z.string(),
      outcome: z.enum(CALL_TIME_OUTCOMES),
      pledge: z.string().nullable(),
      callbackAt: z.string().nullable(),
      loggedAt: z.string(),
    }),
  ),
});
export type DonorDetail = z.infer<typeof donorDetailSchema>;

export const donorImportSchema = z.object({
  donorsAdded: z.number(),
  giftsAdded: z.number(),
  giftsCorrected: z.number(),
  /** They wait, uncounted, in `GET /gift-questions`. */
  giftsToCheck: z.number(),
  giftsSkipped: z.number(),
  ignoredColumns: z.array(z.string()),
  /** `rows` holds the first 100, numbered as a spreadsheet shows them. */
  rejected: z.object({
    count: z.number(),
    rows: z.array(z.object({ row: z.number(), reason: z.string() })),
  }),
});
export type DonorImport = z.infer<typeof donorImportSchema>;

export const pastDonorImportSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
});
export type PastDonorImport = z.infer<typeof pastDonorImportSchema>;

const writtenGiftSchema = z.object({
  name: z.string(),
  amount: z.string(),
  date: z.string(),
});

export const giftQuestionsSchema = z.object({
  total: z.number(),
  questions: z.array(
    z.object({
      id: z.string(),
      row: writtenGiftSchema,
      onFile: writtenGiftSchema.nullable(),
    }),
  ),
});
export type GiftQuestions = z.infer<typeof giftQuestionsSchema>;

export const giftAnswersSchema = z.object({
  ids: z.array(z.uuid()).max(DONOR_LIMITS.questionsAtOnce),
  /** With `same`, the gift on file becomes what the row says. */
  answer: z.enum(GIFT_ANSWERS),
});
export type GiftAnswers = z.infer<typeof giftAnswersSchema>;

export const fundraisingFiguresSchema = z.object({
  /** Everyone on file, prospects too. */
  donors: z.number(),
  donorsWhoGave: z.number(),
  gifts: z.number(),
  /** Net of refunds, like every amount but `refunded`. */
  raised: z.string(),
  raisedInLast30Days: z.string(),
  averageGift: z.string(),
  refunded: z.string(),
  raisedBySource: z.record(z.enum(GIFT_SOURCES), z.string()),
  donorsByBand: z.record(z.enum(CAPACITY_BANDS), z.number()),
  callTime: z.object({
    calls: z.number(),
    pledges: z.number(),
    pledged: z.string(),
  }),
});
export type FundraisingFigures = z.infer<typeof fundraisingFiguresSchema>;
