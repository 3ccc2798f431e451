export { CampaignsScreen as default } from "~/features/team/campaigns/CampaignsScreen";
