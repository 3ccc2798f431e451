export { InboxScreen as default } from "~/features/contacts/follow-ups/InboxScreen";
