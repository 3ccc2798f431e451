export { AccountGate } from "./AccountGate";
export { AddEmailSheet } from "./AddEmailSheet";
export { InAppBrowserNotice } from "./InAppBrowserNotice";
export { ServerChoice } from "./ServerChoice";
export {
  AS_NOBODY,
  askIfSamePerson,
  askToMerge,
  enterAccount,
  learnWhoIsSignedIn,
  signedInName,
} from "./shared-device";
export { confirmSignOut, signOut, switchSession } from "./sign-out";
