import { z } from "zod";

const text = z.string().trim().max(200);
const clearable = text.transform((value) => value || null).nullable();

/** Only the fields that changed; null clears one. */
const voterChangesSchema = z
  .strictObject({
    firstName: text,
    lastName: text.min(1, "Enter a last name."),
    suffix: clearable,
    dob: z.iso.date("Enter the date as YYYY-MM-DD.").nullable(),
    gender: clearable,
    party: clearable,
    language: clearable,
    address: text.min(1, "Enter an address."),
    unit: clearable,
    city: clearable,
    zip: z
      .string()
      .regex(/^\d{5}$/, "Enter a five-digit ZIP code.")
      .nullable(),
    precinct: clearable,
    district: clearable,
    phone: clearable,
    voteHistoryCount: z.int().min(0).max(200).nullable(),
    supportScore: z.int().min(0).max(100).nullable(),
  })
  .partial();
export type VoterChanges = z.infer<typeof voterChangesSchema>;

export const correctVoterSchema = z.object({
  id: z.uuid(),
  changes: voterChangesSchema,
});
