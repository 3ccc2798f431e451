export { CampaignDataScreen } from "./CampaignDataScreen";
