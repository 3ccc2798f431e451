export { FirstRunScreen as default } from "~/features/team/campaigns/FirstRunScreen";
