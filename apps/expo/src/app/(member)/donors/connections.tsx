export { ConnectionsScreen as default } from "~/features/fundraising/integrations/ConnectionsScreen";
