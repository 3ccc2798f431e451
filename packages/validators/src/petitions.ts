import { z } from "zod";

import { assigneesSeenSchema } from "./assignees";
import type { SignatureGroup, SignatureVerdict } from "./petition-options";
import {
  PETITION_LIMITS as LIMITS,
  PETITION_MESSAGES as MESSAGES,
  PNG_DATA_URL,
  SIGNATURE_GROUPS,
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
      "That date of birth is too long ago.",
    ),
  signatureImage: z
    .string()
    .max(LIMITS.imageLength, "The picture may be about 500 kB at most.")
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

/** All that a collector is told. */
export interface SignatureReply {
  status: SignatureVerdict;
  validCount: number;
  threshold: number;
}

export interface Petition {
  id: string;
  title: string;
  jurisdiction: string;
  validCount: number;
  threshold: number;
}

export interface PetitionReview extends Petition {
  campaignId: string;
  assigneeIds: string[];
  counts: Record<SignatureGroup, number>;
  /** Whether the jurisdiction is one of the campaign's districts. If not, nobody is flagged. */
  isDistrict: boolean;
}

export interface ReviewedSignature {
  id: string;
  name: string;
  address: string;
  dob: string;
  status: SignatureVerdict;
  isOutside: boolean;
  /** A path on this server, which needs an admin's token. */
  signatureImage: string;
  petitionId: string;
  matchedVoterId: string | null;
  capturedBy: string;
  /** The name of the member in `capturedBy`. */
  collector: string;
  capturedAt: string;
  voter: {
    id: string;
    externalId: string | null;
    firstName: string;
    lastName: string;
    address: string;
  } | null;
}

export interface SignaturePage {
  signatures: ReviewedSignature[];
  nextCursor: string | null;
}
