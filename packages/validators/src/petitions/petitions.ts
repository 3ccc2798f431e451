import { z } from "zod";

import { assigneesSeenSchema } from "../team/assignees";
import {
  PETITION_LIMITS as LIMITS,
  PETITION_MESSAGES as MESSAGES,
  PNG_DATA_URL,
  SIGNATURE_GROUPS,
  SIGNATURE_VERDICTS,
} from "./petition-options";

/** The eight bytes that open every PNG, then the rest. */
const PNG = new RegExp(`^${PNG_DATA_URL}iVBORw0KGg[A-Za-z0-9+/]+={0,2}$`);

const petitionFields = z.object({
  title: z.string().trim().min(1, MESSAGES.title).max(LIMITS.titleLength),
  threshold: z
    .int(MESSAGES.threshold)
    .min(1, MESSAGES.threshold)
    .max(LIMITS.threshold, MESSAGES.threshold),
  jurisdiction: z.string().trim().max(LIMITS.jurisdictionLength),
  assigneeIds: z.array(z.uuid()).max(LIMITS.assignees),
});

export const petitionIdSchema = z.object({ id: z.uuid() });
export const signatureIdSchema = z.object({ id: z.uuid() });

export const newPetitionSchema = petitionFields.partial({ assigneeIds: true });
export type NewPetition = z.infer<typeof newPetitionSchema>;

export const changePetitionSchema = petitionIdSchema.extend({
  ...petitionFields.partial().shape,
  assigneesSeen: assigneesSeenSchema,
});
export type PetitionChange = z.infer<typeof changePetitionSchema>;

export const signatureCaptureSchema = z.object({
  id: z.uuid(),
  petitionId: z.uuid(),
  name: z.string().trim().min(1, MESSAGES.name).max(LIMITS.nameLength),
  address: z.string().trim().min(1, MESSAGES.address).max(LIMITS.addressLength),
  dob: z.iso
    .date("Give the date of birth as YYYY-MM-DD.")
    .refine(
      (dob) => dob >= LIMITS.earliestBirth,
      /* i18n */ "That date of birth is too long ago.",
    ),
  signatureImage: z
    .string()
    .max(
      LIMITS.imageLength,
      /* i18n */ "The picture may be about 500 kB at most.",
    )
    .regex(PNG, "Send the signature as a PNG data URL."),
  capturedAt: z.iso.datetime({ offset: true }),
});
export type SignatureCapture = z.infer<typeof signatureCaptureSchema>;

export const signatureQuerySchema = petitionIdSchema.extend({
  group: z.enum(SIGNATURE_GROUPS).optional(),
  /** The `nextCursor` of the page before. */
  cursor: z.string().max(100).nullish(),
});
export type SignatureQuery = z.infer<typeof signatureQuerySchema>;

export const signatureMatchSchema = signatureIdSchema.extend({
  /** Null unmatches it. */
  voterId: z.uuid().nullable(),
});
export type SignatureMatch = z.infer<typeof signatureMatchSchema>;

/** All that a collector is told. */
export const signatureReplySchema = z.object({
  status: z.enum(SIGNATURE_VERDICTS),
  validCount: z.number(),
  threshold: z.number(),
});
export type SignatureReply = z.infer<typeof signatureReplySchema>;

export const petitionSchema = z.object({
  id: z.string(),
  title: z.string(),
  jurisdiction: z.string(),
  validCount: z.number(),
  threshold: z.number(),
});
export type Petition = z.infer<typeof petitionSchema>;

export const petitionReviewSchema = petitionSchema.extend({
  campaignId: z.string(),
  assigneeIds: z.array(z.string()),
  counts: z.record(z.enum(SIGNATURE_GROUPS), z.number()),
  /** Whether the jurisdiction is one of the campaign's districts. If not, nobody is flagged. */
  isDistrict: z.boolean(),
});
export type PetitionReview = z.infer<typeof petitionReviewSchema>;

export const reviewedSignatureSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  dob: z.string(),
  status: z.enum(SIGNATURE_VERDICTS),
  isOutside: z.boolean(),
  /** It counts, though the first name or street differs from the voter's. */
  isDoubtful: z.boolean(),
  /** The admin who matched or unmatched it, by name. */
  decision: z.object({ by: z.string(), at: z.string() }).nullable(),
  /** A path on this server, which needs an admin's token. */
  signatureImage: z.string(),
  petitionId: z.string(),
  matchedVoterId: z.string().nullable(),
  capturedBy: z.string(),
  /** The name of the member in `capturedBy`. */
  collector: z.string(),
  capturedAt: z.string(),
  voter: z
    .object({
      id: z.string(),
      externalId: z.string().nullable(),
      firstName: z.string(),
      lastName: z.string(),
      address: z.string(),
    })
    .nullable(),
});
export type ReviewedSignature = z.infer<typeof reviewedSignatureSchema>;

export const signaturePageSchema = z.object({
  signatures: z.array(reviewedSignatureSchema),
  nextCursor: z.string().nullable(),
});
export type SignaturePage = z.infer<typeof signaturePageSchema>;
