export { CampaignDataScreen as default } from "~/features/campaign-data";
