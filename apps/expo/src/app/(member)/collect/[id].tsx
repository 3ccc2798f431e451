export { CollectScreen as default } from "~/features/petitions/collect/CollectScreen";
