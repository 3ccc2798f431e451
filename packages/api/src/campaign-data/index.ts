export { eraseCampaign, eraseCampaignJob } from "./erase-campaign";
