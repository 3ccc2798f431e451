export { createCampaign } from "./create-campaign";
export { readCampaign } from "./read-campaign";
