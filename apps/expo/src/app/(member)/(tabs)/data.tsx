export { CampaignDataScreen as default } from "~/features/team/campaign-data";
