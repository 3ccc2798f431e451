export { ConnectionsScreen as default } from "~/features/donors/connections/ConnectionsScreen";
