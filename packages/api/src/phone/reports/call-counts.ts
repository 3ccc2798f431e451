import type { CallCounts } from "@field/validators/phone/reports";

export const NO_CALLS: CallCounts = {
  dials: 0,
  contacts: 0,
  conversations: 0,
  quality: 0,
};

export function addCounts(
  sum: CallCounts = NO_CALLS,
  more: CallCounts,
  sign: 1 | -1 = 1,
): CallCounts {
  return {
    dials: sum.dials + sign * more.dials,
    contacts: sum.contacts + sign * more.contacts,
    conversations: sum.conversations + sign * more.conversations,
    quality: sum.quality + sign * more.quality,
  };
}
