import { z } from "zod";

/** Who the sender saw assigned. With it, `assigneeIds` changes only what differs from that, and leaves others' changes alone. */
export const assigneesSeenSchema = z.array(z.uuid()).optional();
