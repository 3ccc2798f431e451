import type { Channel } from "@field/validators/enums";

import { phoneChannel } from "../phone";
import type { AttemptChannel } from "./attempt-channel";

export const attemptChannels: Partial<Record<Channel, AttemptChannel>> = {
  phone: phoneChannel,
};
