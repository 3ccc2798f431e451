export { ImportDetailScreen as default } from "~/features/voters/imports/ImportDetailScreen";
