// All that the server pushes to an open window. An event is stripped to its schema before it is sent.
import { z } from "zod";

export const liveRequestSchema = z
  .object({
    /** The phone bank, turf or petition that is on screen. */
    assignmentId: z.uuid(),
    as: z.enum(["caller", "floor", "worker"]),
  })
  .optional();
export type LivePlace = NonNullable<z.infer<typeof liveRequestSchema>>;

const event = <Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
) => z.object({ type: z.literal(type), ...shape });

export const floorMessageSchema = z.object({
  id: z.string(),
  senderName: z.string(),
  isForEveryone: z.boolean(),
  text: z.string(),
});
export type FloorMessage = z.infer<typeof floorMessageSchema>;

/** The call on a computer's screen, as its paired phone shows it. */
export const pairedCallSchema = z.object({
  assignmentId: z.uuid(),
  phone: z.string().max(20),
  name: z.string().max(500),
});

export const liveEventSchema = z.discriminatedUnion("type", [
  /** The window is up to date. `admitted` is false where it asked for an assignment that is not the member's. */
  event("ready", { admitted: z.boolean() }),
  event("beat", {}),
  /** The last event: connect again. */
  event("ended", {}),
  /** What these routers answer may have changed. */
  event("changed", { topics: z.array(z.string()) }),
  event("message", { assignmentId: z.string(), message: floorMessageSchema }),
  event("bank", {
    assignmentId: z.string(),
    status: z.enum(["open", "paused", "closed"]),
    callingHours: z.object({ from: z.string(), until: z.string() }).nullable(),
  }),
  event("phone_paired", { pairingId: z.string() }),
  event("paired_call", { call: pairedCallSchema.nullable() }),
  event("paired_dial", {
    pairingId: z.string(),
    phone: z.string(),
    allowed: z.boolean(),
  }),
  event("withdrawn", {
    assignmentId: z.string(),
    phone: z.string(),
    reason: z.enum(["do_not_call", "left_queue", "taken"]),
  }),
]);
export type PublishedEvent = z.infer<typeof liveEventSchema>;

/** A window that answers an event with a request first waits a random part of `spreadMs`, so that a crowd does not ask at once. */
export type LiveEvent = PublishedEvent & { spreadMs: number };
