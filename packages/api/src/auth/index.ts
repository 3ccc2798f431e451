export { openCodeOnlyAccount } from "@field/auth";

export { describeAccount } from "./describe-account";
export {
  claimFirstAccount,
  firstAccountId,
  mayCreateCampaigns,
} from "./first-account";
export { revokeGrants } from "./providers";
export { deviceLink, operatorLink } from "./sign-in-links";
