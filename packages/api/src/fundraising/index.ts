export { createBlock } from "./call-time/create-block";
export { logCall } from "./call-time/log-call";
export { readBlock } from "./call-time/read-blocks";
export { fundraisingFigures } from "./donors/fundraising-figures";
export type { IncomingGift } from "./donors/ledger/record-gifts";
export { recordInSlices } from "./donors/ledger/record-in-slices";
