export { ConversationsScreen as default } from "~/features/contacts/conversations/ConversationsScreen";
