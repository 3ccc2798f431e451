export { MyFollowUpsScreen as default } from "~/features/contacts/follow-ups/MyFollowUpsScreen";
