import type { Channel } from "@field/validators/enums";

import { phoneChannel } from "../phone";
import { doorChannel } from "../turfs";
import type { AttemptChannel } from "./attempt-channel";

export const attemptChannels: Record<Channel, AttemptChannel> = {
  phone: phoneChannel,
  door: doorChannel,
};
