export { emailCodes, EMAIL_CODE_MINUTES } from "./email-codes";
export { keyedDigest, randomSecret, sameSecret, secretHash } from "./secrets";
export {
  openCodeOnlyAccount,
  openSession,
  renewSession,
  repeatSession,
} from "./sessions";
export { appleProvider } from "./providers/apple";
export { googleProvider } from "./providers/google";
export type { IdentityProvider } from "./providers/identity-provider";
export { accountForIdentity, grantsOf } from "./provider-accounts";
export { issueTicket, redeemTicket, TICKET_MS } from "./tickets";
export { listDevices, signOutDevice, signOutOtherDevices } from "./devices";
export {
  OPERATOR_KEY_MINUTES,
  readOperatorKey,
  signOperatorKey,
  type OperatorKey,
} from "./operator-keys";
export {
  endPairing,
  findPairing,
  startPairing,
  type Pairing,
} from "./pairings";
