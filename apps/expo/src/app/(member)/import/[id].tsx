export { ImportDetailScreen as default } from "~/features/import/ImportDetailScreen";
