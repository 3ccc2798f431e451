import { z } from "zod";

export const electionFormSchema = z.object({
  name: z.string().trim().min(1, "Name the election.").max(100),
  date: z.iso
    .date("Enter the date of the election.")
    .regex(/^(19|20)/, "Check the year."),
});
export type ElectionForm = z.infer<typeof electionFormSchema>;

export const electionIdSchema = z.object({ id: z.uuid() });

export const updateElectionSchema = electionFormSchema.extend(
  electionIdSchema.shape,
);

/** Null goes back to the next election by date. */
export const chooseElectionSchema = z.object({ id: z.uuid().nullable() });

export const electionSchema = z.object({
  id: z.string(),
  name: z.string(),
  date: z.string(),
  /** False where only the year or month is known. */
  isDateExact: z.boolean(),
  current: z.boolean(),
  /** An admin made it current, whatever the date. */
  isChosen: z.boolean(),
});
export type Election = z.infer<typeof electionSchema>;
