export { eraseCampaign } from "./erase-campaign";
