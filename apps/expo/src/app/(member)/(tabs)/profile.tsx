export { ProfileScreen as default } from "~/features/team/me/ProfileScreen";
