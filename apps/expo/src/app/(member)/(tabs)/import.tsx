export { ImportScreen as default } from "~/features/voters/imports/ImportScreen";
