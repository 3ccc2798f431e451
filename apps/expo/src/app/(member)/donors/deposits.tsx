export { DepositsScreen as default } from "~/features/donors/deposits/DepositsScreen";
