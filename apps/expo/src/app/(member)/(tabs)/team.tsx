export { TeamScreen as default } from "~/features/team/members/TeamScreen";
