import type { RouterOutputs } from "~/lib/api";

export type Conversation =
  RouterOutputs["conversations"]["list"]["conversations"][number];
