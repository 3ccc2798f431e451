export { DepositsScreen as default } from "~/features/fundraising/integrations/deposits/DepositsScreen";
