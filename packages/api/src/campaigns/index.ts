export { createCampaign } from "./create-campaign";
export { eraseCampaign } from "./erase-campaign";
export { readCampaign } from "./read-campaign";
