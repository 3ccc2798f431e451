export { FirstRunScreen as default } from "~/features/campaigns/FirstRunScreen";
